import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SignedOutParams } from './areas/accountRoutes';
import type { AdminParams } from './areas/adminRoutes';
import type { FilesParams } from './areas/filesRoutes';
import type { InventoryParams } from './areas/inventoryRoutes';
import type { ProductParams } from './areas/productRoutes';
import type { ScanningParams } from './areas/scanningRoutes';
import type { SdsParams } from './areas/sdsRoutes';
import type { SessionParams } from './areas/sessionRoutes';

export type TabParamList = {
  Home: undefined;
  Sessions: undefined;
  Inventory: undefined;
  Account: undefined;
};

export type StackParamList = SignedOutParams &
  AdminParams &
  FilesParams &
  InventoryParams &
  ProductParams &
  ScanningParams &
  SdsParams &
  SessionParams & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type TabName = keyof TabParamList;
export type RouteName = keyof StackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

/** Pass to `useNavigation` for the stack's own actions: `push`, `replace` and `popTo`. */
export type StackNavigation = NativeStackNavigationProp<StackParamList>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging
    interface RootParamList extends StackParamList {}
  }
}
