import { screen } from '@testing-library/react-native';

import { createOwnListing, createPendingListing } from '../fixtures/ownListings';
import { pressButton, renderReviewQueue, typeInto } from '../listerSteps';
import { renderApp } from '../renderApp';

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
  await screen.unmount();
  const listings = [createOwnListing({ state, rejectReason })];
  await renderApp({ route: 'MyListings', state: { listings } });

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('The photos show another flat.')).toBeOnTheScreen();
});
