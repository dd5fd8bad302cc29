import { CodeCaptureScreen } from '../../screens/CodeCaptureScreen';
import { ConflictsScreen } from '../../screens/ConflictsScreen';
import { CountingScreen } from '../../screens/CountingScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ScanningParams = {
  Scanner: { sessionId: string };
  CodeCapture: undefined;
  Conflicts: undefined;
};

export const scanningScreens: ScreenRegistry<keyof ScanningParams> = {
  Scanner: { component: CountingScreen },
  CodeCapture: { component: CodeCaptureScreen },
  Conflicts: { component: ConflictsScreen },
};
