import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useBadges } from '../features/badges/badgeQueries';
import { ApplicationsScreen } from '../screens/ApplicationsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function MainTabs() {
  const { data: badges } = useBadges();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{ tabBarBadge: badges?.unseenStatusChangeCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
