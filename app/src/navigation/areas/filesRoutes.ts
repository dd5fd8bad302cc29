import { AdminCatalogScreen } from '../../screens/AdminCatalogScreen';
import { ExportScreen } from '../../screens/ExportScreen';
import { LabelsScreen } from '../../screens/LabelsScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type FilesParams = {
  Export: { sessionId?: string } | undefined;
  Labels: { sessionId?: string; containerId?: string } | undefined;
  AdminCatalog: undefined;
};

export const filesScreens: ScreenRegistry<keyof FilesParams> = {
  Export: { component: ExportScreen },
  Labels: { component: LabelsScreen },
  AdminCatalog: { component: AdminCatalogScreen },
};
