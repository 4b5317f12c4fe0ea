import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 52.5, longitude: 13.4 } });
});

test('returns a new position when there is no recent one', async () => {
  expect(await location.getCurrentPoint()).toEqual({
    status: 'located',
    point: { lat: 52.5, lng: 13.4 },
  });
});

test('prefers a recent position', async () => {
  getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 48.2, longitude: 16.4 } });

  expect((await location.getCurrentPoint()).point).toEqual({ lat: 48.2, lng: 16.4 });
});

test('reports a refused permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCurrentPoint()).toEqual({ status: 'denied' });
});

test('reports disabled location services', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCurrentPoint()).toEqual({ status: 'unavailable' });
});
