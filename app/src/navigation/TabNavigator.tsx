import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { accountTabs } from './areas/accountRoutes';
import { inventoryTabs } from './areas/inventoryRoutes';
import type { TabParamList } from './routes';
import { TabCapsule } from './TabCapsule';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ORDER = ['Home', 'Sessions', 'Inventory', 'Account'] as const;
const TAB_COMPONENTS = { ...accountTabs, ...inventoryTabs };

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabCapsule {...props} />}
    >
      {TAB_ORDER.map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_COMPONENTS[name]} />
      ))}
    </Tab.Navigator>
  );
}
