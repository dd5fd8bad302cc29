import type { ScreenRegistry } from '../screenRegistry';

export type FilesParams = {
  Export: { sessionId?: string } | undefined;
  Labels: { sessionId?: string; containerId?: string } | undefined;
  AdminCatalog: undefined;
};

export const filesScreens: ScreenRegistry<keyof FilesParams> = {};
