import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits until the latest request of `operationId` has at least the parameters of `expectedQuery`. */
export async function expectLastQuery(api, operationId, expectedQuery) {
  await waitFor(() =>
    expect(api.getRequests(operationId).at(-1)?.query).toMatchObject(expectedQuery),
  );
}

export async function readDeviceStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}

/** The stored slices and the query cache are written with a delay. */
export async function waitUntilStored(pattern) {
  await waitFor(async () => expect(await readDeviceStorage()).toMatch(pattern));
}
