import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

export async function readDeviceStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}

/** The stored slices and the query cache are written with a delay. */
export async function waitUntilStored(pattern) {
  await waitFor(async () => expect(await readDeviceStorage()).toMatch(pattern));
}
