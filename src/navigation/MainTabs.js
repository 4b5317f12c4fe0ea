import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAccount } from '../features/account/accountQueries';
import { useBadges } from '../features/badges/badgeQueries';
import { ApplicationsScreen } from '../screens/ApplicationsScreen';
import { MyListingsScreen } from '../screens/MyListingsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function MainTabs() {
  const { data: badges } = useBadges();
  const { data: account } = useAccount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{
          tabBarBadge: badges && badges.unseenStatusChangeCount + badges.unreadSeekerMessageCount,
        }}
      />
      <Tab.Screen
        name="MyListings"
        component={MyListingsScreen}
        options={{
          tabBarBadge: badges && badges.newApplicationCount + badges.unreadListerMessageCount,
        }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
      {account?.isModerator && <Tab.Screen name="Review" component={ReviewScreen} />}
    </Tab.Navigator>
  );
}
