import { ContainerDetailScreen } from '../../screens/ContainerDetailScreen';
import { InventoryScreen } from '../../screens/InventoryScreen';
import { SessionsScreen } from '../../screens/SessionsScreen';
import type { ScreenRegistry, TabRegistry } from '../screenRegistry';

export type InventoryParams = {
  /** `sessionId` is the session it was opened from, in which Move is then recorded. */
  ContainerDetail: { containerId: string; sessionId?: string };
};

export const inventoryScreens: ScreenRegistry<keyof InventoryParams> = {
  ContainerDetail: { component: ContainerDetailScreen },
};

export const inventoryTabs: TabRegistry<'Sessions' | 'Inventory'> = {
  Sessions: SessionsScreen,
  Inventory: InventoryScreen,
};
