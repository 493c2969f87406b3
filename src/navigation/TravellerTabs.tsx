import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BudgetScreen } from '../screens/budget/BudgetScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import type { TravellerTabParams } from '../routes/discovery';
import type { TabParams } from '../routes/screenProps';
import { TabBar, type TabAppearance } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const APPEARANCES: Record<keyof TravellerTabParams, TabAppearance> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Explore: { icon: 'compass-outline', selectedIcon: 'compass' },
  Budget: { icon: 'calculator', selectedIcon: 'calculator', raised: true },
  Trips: { icon: 'briefcase-outline', selectedIcon: 'briefcase' },
  Profile: { icon: 'person-circle-outline', selectedIcon: 'person-circle' },
};

export function TravellerTabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} appearances={APPEARANCES} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Budget" component={BudgetScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Profile" component={AccountScreen} />
    </Tab.Navigator>
  );
}
