import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Synchronous, because with fake timers an async `waitFor` callback resolves inside an `act`. */
export function readDeviceStorage() {
  return Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__).flat().join('\n');
}

/** The stored slices and the query cache are written with a delay. */
export function waitUntilStored(pattern) {
  return waitFor(() => expect(readDeviceStorage()).toMatch(pattern));
}
