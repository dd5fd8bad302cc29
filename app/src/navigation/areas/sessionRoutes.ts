import { SessionHistoryScreen } from '../../screens/SessionHistoryScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type SessionParams = {
  Session: { sessionId: string };
  SessionHistory: { sessionId: string };
};

export const sessionScreens: ScreenRegistry<keyof SessionParams> = {
  SessionHistory: { component: SessionHistoryScreen },
};
