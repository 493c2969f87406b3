import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BookingQueueScreen } from '../screens/staffBookings/BookingQueueScreen';
import type { StaffTabParams } from './params/staffBooking';
import type { TabParams } from './routes';
import { TabBar, type TabAppearance } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const APPEARANCES: Record<keyof StaffTabParams, TabAppearance> = {
  Today: { icon: 'today-outline', selectedIcon: 'today' },
  Bookings: { icon: 'briefcase-outline', selectedIcon: 'briefcase' },
  Catalogue: { icon: 'albums-outline', selectedIcon: 'albums' },
  Inbox: { icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  More: { icon: 'menu-outline', selectedIcon: 'menu' },
};

export function StaffTabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} appearances={APPEARANCES} />}
    >
      <Tab.Screen name="Bookings" component={BookingQueueScreen} />
      <Tab.Screen name="More" component={AccountScreen} />
    </Tab.Navigator>
  );
}
