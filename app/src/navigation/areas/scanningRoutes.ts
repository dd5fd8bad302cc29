import type { ScreenRegistry } from '../screenRegistry';

export type ScanningParams = {
  Scanner: { sessionId: string };
  CodeCapture: undefined;
  Conflicts: undefined;
};

export const scanningScreens: ScreenRegistry<keyof ScanningParams> = {};
