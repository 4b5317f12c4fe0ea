import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SearchScreen } from '../screens/SearchScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Search" component={SearchScreen} />
    </Tab.Navigator>
  );
}
