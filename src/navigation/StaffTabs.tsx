import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useUnansweredChatCount } from '../hooks/useChatCounts';
import { BookingQueueScreen } from '../screens/staffBookings/BookingQueueScreen';
import { CatalogueScreen } from '../screens/staffCatalogue/CatalogueScreen';
import { InboxScreen } from '../screens/staffInbox/InboxScreen';
import { MoreScreen } from '../screens/staffMore/MoreScreen';
import { TodayScreen } from '../screens/staffToday/TodayScreen';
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
  const unansweredChatCount = useUnansweredChatCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} appearances={APPEARANCES} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Bookings" component={BookingQueueScreen} />
      <Tab.Screen name="Catalogue" component={CatalogueScreen} />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarBadge: unansweredChatCount }}
      />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
