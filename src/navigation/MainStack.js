import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ApplicantScreen } from '../screens/ApplicantScreen';
import { ApplicationDetailScreen } from '../screens/ApplicationDetailScreen';
import { CommutePlaceFormScreen } from '../screens/CommutePlaceFormScreen';
import { CommutePlacesScreen } from '../screens/CommutePlacesScreen';
import { ListingDetailScreen } from '../screens/ListingDetailScreen';
import { ListingFormScreen } from '../screens/ListingFormScreen';
import { ListingInboxScreen } from '../screens/ListingInboxScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ProfileHouseholdScreen } from '../screens/ProfileHouseholdScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProfileWorkScreen } from '../screens/ProfileWorkScreen';
import { ReviewListingScreen } from '../screens/ReviewListingScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { MainTabs } from './MainTabs';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';

const Stack = createNativeStackNavigator();

// No screen uses a modal presentation: iOS cannot present one while a sheet is closing.
export function MainStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
      <Stack.Screen name="ListingForm" component={ListingFormScreen} />
      <Stack.Screen name="ReviewListing" component={ReviewListingScreen} />
      <Stack.Screen name="ListingInbox" component={ListingInboxScreen} />
      <Stack.Screen name="Applicant" component={ApplicantScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="CommutePlaces" component={CommutePlacesScreen} />
      <Stack.Screen name="CommutePlaceForm" component={CommutePlaceFormScreen} />
      <Stack.Screen name="CompleteProfile" component={ProfileScreen} />
      <Stack.Screen name="ProfileWork" component={ProfileWorkScreen} />
      <Stack.Screen name="ProfileHousehold" component={ProfileHouseholdScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}
