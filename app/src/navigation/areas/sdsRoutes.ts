import type { SdsLibraryEntry } from '@reagentry/domain';
import { AdminSdsDocumentScreen } from '../../screens/AdminSdsDocumentScreen';
import { AdminSdsLibraryScreen } from '../../screens/AdminSdsLibraryScreen';
import { SdsViewerScreen } from '../../screens/SdsViewerScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type SdsParams = {
  SdsViewer: { productId: string };
  AdminSdsLibrary: undefined;
  AdminSdsDocument: { entry: SdsLibraryEntry };
};

export const sdsScreens: ScreenRegistry<keyof SdsParams> = {
  SdsViewer: { component: SdsViewerScreen },
  AdminSdsLibrary: { component: AdminSdsLibraryScreen },
  AdminSdsDocument: { component: AdminSdsDocumentScreen },
};
