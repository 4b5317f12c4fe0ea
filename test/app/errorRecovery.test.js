import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { findButton, pressButton } from '../steps/controls';

afterEach(() => jest.restoreAllMocks());

test('returns to Search on a retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const MapView = jest.fn(() => {
    throw new Error('MapView failed to render.');
  });
  await renderApp({ services: { MapView } });
  await pressButton('Map');
  await screen.findByText('Something went wrong. Please try again.');

  await pressButton('Try again');

  expect(await findButton('Map')).toBeVisible();
});

test('starts signed out when the stored token cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const secureStore = { getItem: jest.fn().mockRejectedValue(new Error('Keychain is locked.')) };

  await renderApp({ isSignedIn: false, services: { secureStore } });

  expect(await screen.findByRole('radio', { name: 'English' })).toBeVisible();
});
