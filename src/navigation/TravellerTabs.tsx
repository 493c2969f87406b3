import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { t } from '../i18n/i18n';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BudgetScreen } from '../screens/budget/BudgetScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import type { TravellerTabParams } from '../routes/discovery';
import type { TabParams } from '../routes/screenProps';
import { TabBar, type TabAppearance } from './TabBar';
import { withLocale } from '../i18n/localeContext';

const Tab = createBottomTabNavigator<TabParams>();

const APPEARANCES: Record<keyof TravellerTabParams, TabAppearance> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Explore: { icon: 'compass-outline', selectedIcon: 'compass' },
  Budget: { icon: 'calculator', selectedIcon: 'calculator', raised: true },
  Trips: { icon: 'briefcase-outline', selectedIcon: 'briefcase' },
  Profile: { icon: 'person-circle-outline', selectedIcon: 'person-circle' },
};

const SCREENS = {
  Home: withLocale(HomeScreen),
  Explore: withLocale(ExploreScreen),
  Budget: withLocale(BudgetScreen),
  Trips: withLocale(TripsScreen),
  Profile: withLocale(AccountScreen),
};

export function TravellerTabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} appearances={APPEARANCES} />}
    >
      <Tab.Screen
        name="Home"
        component={SCREENS.Home}
        options={{ title: t('common.tabHome') }}
      />
      <Tab.Screen
        name="Explore"
        component={SCREENS.Explore}
        options={{ title: t('common.tabExplore') }}
      />
      <Tab.Screen
        name="Budget"
        component={SCREENS.Budget}
        options={{ title: t('common.tabBudget') }}
      />
      <Tab.Screen
        name="Trips"
        component={SCREENS.Trips}
        options={{ title: t('common.tabTrips') }}
      />
      <Tab.Screen
        name="Profile"
        component={SCREENS.Profile}
        options={{ title: t('common.tabProfile') }}
      />
    </Tab.Navigator>
  );
}
