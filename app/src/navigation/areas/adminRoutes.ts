import { AdminApprovalsScreen } from '../../screens/AdminApprovalsScreen';
import { AdminLocationsScreen } from '../../screens/AdminLocationsScreen';
import { AdminProductScreen } from '../../screens/AdminProductScreen';
import { AdminScreen } from '../../screens/AdminScreen';
import { AdminUserScreen } from '../../screens/AdminUserScreen';
import { AdminUsersScreen } from '../../screens/AdminUsersScreen';
import { LocationPickerScreen } from '../../screens/LocationPickerScreen';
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

export const adminScreens: ScreenRegistry<keyof AdminParams> = {
  LocationPicker: { component: LocationPickerScreen },
  Admin: { component: AdminScreen },
  AdminApprovals: { component: AdminApprovalsScreen },
  AdminProduct: { component: AdminProductScreen },
  AdminLocations: { component: AdminLocationsScreen },
  AdminUsers: { component: AdminUsersScreen },
  AdminUser: { component: AdminUserScreen },
};
