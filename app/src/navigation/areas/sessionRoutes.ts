import { SessionHistoryScreen } from '../../screens/SessionHistoryScreen';
import { SessionScreen } from '../../screens/SessionScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type SessionParams = {
  Session: { sessionId: string };
  SessionHistory: { sessionId: string };
};

export const sessionScreens: ScreenRegistry<keyof SessionParams> = {
  Session: { component: SessionScreen },
  SessionHistory: { component: SessionHistoryScreen },
};
