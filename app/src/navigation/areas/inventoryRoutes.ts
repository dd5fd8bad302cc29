import type { ScreenRegistry, TabRegistry } from '../screenRegistry';

export type InventoryParams = {
  ContainerDetail: { containerId: string };
};

export const inventoryScreens: ScreenRegistry<keyof InventoryParams> = {};

export const inventoryTabs: TabRegistry<'Sessions' | 'Inventory'> = {};
