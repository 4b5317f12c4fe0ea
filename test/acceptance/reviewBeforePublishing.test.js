import { screen } from '@testing-library/react-native';

import { createAccount } from '../fixtures/account';
import { createPendingListing } from '../fixtures/ownListings';
import { fillListingForm, pressButton, renderNewListingForm, switchUser } from '../listerSteps';
import { navigateTo } from '../renderApp';

test('acceptance check 7: a submitted listing appears in Search only after its approval', async () => {
  const { api } = await renderNewListingForm();
  await fillListingForm();
  await pressButton('Submit for review');
  await screen.findByText('In review');
  await navigateTo('Search');
  expect(await screen.findByText(/No listings match/)).toBeOnTheScreen();

  const { id, street, coldRent, state } = api.state.listings[0];
  await switchUser(api, {
    account: createAccount({ id: '2', isModerator: true }),
    listings: [createPendingListing({ id, street, coldRent, state })],
  });
  await navigateTo('Review');
  await pressButton(/2-room flat/);
  await pressButton('Approve');
  await screen.findByText('No listing is waiting for review.');
  await navigateTo('Search');

  expect(await screen.findByRole('button', { name: /2-room flat/ })).toBeOnTheScreen();
});
