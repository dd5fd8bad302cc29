import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RouteName, ScreenProps, TabName } from './routes';

export interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
}

/** An area's stack screens. Routes whose name starts with `Admin` exist only for admins. */
export type ScreenRegistry<Names extends RouteName> = { [Name in Names]: ScreenDefinition<Name> };

export type TabRegistry<Names extends TabName> = Record<Names, ComponentType>;
