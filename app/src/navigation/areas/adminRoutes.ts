import type { ScreenRegistry } from '../screenRegistry';

export type AdminParams = {
  LocationPicker: undefined;
  Admin: undefined;
  AdminApprovals: undefined;
  AdminProduct: { productId: string };
  AdminLocations: undefined;
  AdminUsers: undefined;
  AdminUser: { userId?: string } | undefined;
};

export const adminScreens: ScreenRegistry<keyof AdminParams> = {};
