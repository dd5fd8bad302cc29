import type { LocationLevel } from '@reagentry/domain';
import type { IconName } from '../Icon';

export const LEVEL_ICONS: Record<LocationLevel, IconName> = {
  site: 'map-outline',
  building: 'business-outline',
  room: 'cube-outline',
  shelf: 'file-tray-stacked-outline',
};
