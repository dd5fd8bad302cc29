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

export const productScreens: ScreenRegistry<keyof ProductParams> = {};
