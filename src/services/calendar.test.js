import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Viewing',
  location: 'Weserstraße 12',
  startsAt: '2027-01-21T17:30:00+01:00',
  endsAt: '2027-01-21T18:00:00+01:00',
  timeZone: 'Europe/Berlin',
};

beforeEach(() => jest.clearAllMocks());

test("fills the system's form with the event's instants", async () => {
  await calendar.openEventForm(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Viewing',
    location: 'Weserstraße 12',
    timeZone: 'Europe/Berlin',
    startDate: new Date('2027-01-21T16:30:00Z'),
    endDate: new Date('2027-01-21T17:00:00Z'),
  });
});

test.each([
  ['ios', '16.4', 1],
  ['ios', '17.0', 0],
  ['android', 14, 0],
])('on %s %s requests the permission %i times', async (system, version, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await calendar.openEventForm(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
