import { ManualEntryScreen } from '../../screens/ManualEntryScreen';
import { ProductConfirmScreen } from '../../screens/ProductConfirmScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ProductParams = {
  ProductConfirm: {
    sessionId: string;
    code?: string;
    symbology?: string;
    serial?: string;
    conflictScanId?: string;
  };
  ManualEntry: { sessionId: string };
};

export const productScreens: ScreenRegistry<keyof ProductParams> = {
  ProductConfirm: { component: ProductConfirmScreen },
  ManualEntry: { component: ManualEntryScreen },
};
