import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useUnansweredChatCount } from '../hooks/queries/useChatCounts';
import { usePendingEnquiryCount } from '../hooks/queries/useEnquiryCounts';
import { BookingQueueScreen } from '../screens/staff/bookings/BookingQueueScreen';
import { CatalogueScreen } from '../screens/staff/catalogue/CatalogueScreen';
import { InboxScreen } from '../screens/staff/inbox/InboxScreen';
import { MoreScreen } from '../screens/staff/more/MoreScreen';
import { TodayScreen } from '../screens/staff/today/TodayScreen';
import type { StaffTabParams } from '../routes/staffBooking';
import type { TabParams } from '../routes/screenProps';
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
  const pendingEnquiryCount = usePendingEnquiryCount();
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
        options={{ tabBarBadge: unansweredChatCount + pendingEnquiryCount }}
      />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
