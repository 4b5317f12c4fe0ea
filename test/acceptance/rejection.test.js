import { screen } from '@testing-library/react-native';

import { createAccount } from '../fixtures/account';
import { createOwnListing, createPendingListing } from '../fixtures/ownListings';
import { pressButton, renderReviewQueue, switchUser, typeInto } from '../listerSteps';
import { navigateTo } from '../renderApp';

test('acceptance check 8: a rejection needs a reason, which the owner then sees', async () => {
  const { api } = await renderReviewQueue([createPendingListing()]);
  await pressButton(/2-room flat/);
  await pressButton('Reject');

  await typeInto('Reason', '  ');
  await pressButton('Reject listing');
  expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
  expect(api.getRequests('rejectListing')).toEqual([]);

  await typeInto('Reason', 'The photos show another flat.');
  await pressButton('Reject listing');
  await screen.findByText('No listing is waiting for review.');

  const { state, rejectReason } = api.state.listings[0];
  await switchUser(api, {
    account: createAccount({ id: '2' }),
    listings: [createOwnListing({ state, rejectReason })],
  });
  await navigateTo('MyListings');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('The photos show another flat.')).toBeOnTheScreen();
});
