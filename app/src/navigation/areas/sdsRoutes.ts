import type { ScreenRegistry } from '../screenRegistry';

export type SdsParams = {
  SdsViewer: { productId: string };
  AdminSdsLibrary: undefined;
};

export const sdsScreens: ScreenRegistry<keyof SdsParams> = {};
