// Only the legacy entry opens the system's event form without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/**
 * Opens the system's form with a new event, which the user saves or discards. Rejects if the phone
 * has no calendar app or the permission is denied. An .ics file would not do: Apple's Calendar is
 * no target of the share sheet.
 */
async function openEventForm({ title, location, startsAt, endsAt, timeZone }) {
  if (
    Platform.OS === 'ios' &&
    parseFloat(Platform.Version) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  ) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({
    title,
    location,
    timeZone,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
  });
}

export const calendar = { openEventForm };
