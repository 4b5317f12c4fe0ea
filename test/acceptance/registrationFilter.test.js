import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createListing } from '../fixtures/listings';
import { renderApp } from '../renderApp';

test('acceptance check 6: the registration filter shows only the listing that allows it', async () => {
  const listings = [
    createListing({ id: '1', district: 'Neukölln', registrationPossible: true }),
    createListing({ id: '2', district: 'Moabit', registrationPossible: false }),
  ];
  await renderApp({ state: { listings } });
  await screen.findByRole('button', { name: /Moabit/ });

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Registration' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: /Moabit/ })).toBeNull());
  expect(screen.getByRole('button', { name: /Neukölln/ })).toBeOnTheScreen();
});
