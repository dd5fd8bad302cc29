import { ManualEntryScreen } from '../../screens/ManualEntryScreen';
import { ProductConfirmScreen } from '../../screens/ProductConfirmScreen';
import type { FieldSource } from '../../services/product/containerForm';
import type { ScreenRegistry } from '../screenRegistry';

export type ProductParams = {
  ProductConfirm: {
    sessionId: string;
    code?: string;
    symbology?: string;
    serial?: string;
    conflictScanId?: string;
    draftValues?: FieldSource;
  };
  ManualEntry: { sessionId: string; draftValues?: FieldSource };
};

export const productScreens: ScreenRegistry<keyof ProductParams> = {
  ProductConfirm: { component: ProductConfirmScreen },
  ManualEntry: { component: ManualEntryScreen },
};
