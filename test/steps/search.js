import { waitFor } from '@testing-library/react-native';

/** Waits until the latest request of `operationId` has at least the parameters of `expectedQuery`. */
export async function expectLastQuery(api, operationId, expectedQuery) {
  await waitFor(() =>
    expect(api.getRequests(operationId).at(-1)?.query).toMatchObject(expectedQuery),
  );
}
