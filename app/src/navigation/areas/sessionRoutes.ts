import type { ScreenRegistry } from '../screenRegistry';

export type SessionParams = {
  Session: { sessionId: string };
};

export const sessionScreens: ScreenRegistry<keyof SessionParams> = {};
