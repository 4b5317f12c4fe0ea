import { screen } from '@testing-library/react-native';

import { createOwnListing, createPendingListing } from '../fixtures/ownListings';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { fillField, pressButton } from '../steps/controls';
import { renderReviewQueue } from '../steps/lister';

async function openPendingListing() {
  const app = await renderReviewQueue([createPendingListing()]);
  await pressButton(/2-room flat/);
  await screen.findByRole('button', { name: 'Approve' });
  await screen.findByText(/checks found nothing/);
  return app;
}

test('has no Review tab for a user who is not a moderator', async () => {
  await renderApp({ route: 'Profile' });
  await screen.findByText('Test Seeker');

  expect(screen.queryByRole('tab', { name: 'Review' })).toBeNull();
});

test('shows a submission in the queue without a refresh', async () => {
  const { api } = await renderReviewQueue([createPendingListing()]);
  await screen.findByRole('button', { name: /2-room flat/ });

  api.state.listings.push(createPendingListing({ id: '10', rooms: 3 }));
  await api.emitEvent({ type: 'moderation.queue' });

  expect(await screen.findByRole('button', { name: /3-room flat/ })).toBeOnTheScreen();
});

test('shows the street, the description and the checks of a listing', async () => {
  await openPendingListing();

  expect(screen.getByText(/Donaustraße 12/)).toBeOnTheScreen();
  expect(screen.getByText('Helle Altbauwohnung mit Balkon.')).toBeOnTheScreen();
  expect(screen.getAllByText('Fair price')).not.toEqual([]);
});

test('removes an approved listing from the queue', async () => {
  await openPendingListing();

  await pressButton('Approve');

  expect(await screen.findByText('No listing is waiting for review.')).toBeOnTheScreen();
});

test('shows the newer revision after a conflict, and approves it once acknowledged', async () => {
  const { api } = await openPendingListing();
  api.state.listings = [createPendingListing({ revision: 2, description: 'Neuer Text.' })];

  await pressButton('Approve');
  await screen.findByText('Neuer Text.');
  await pressButton('I have checked the new version');
  await pressButton('Approve');

  await screen.findByText('No listing is waiting for review.');
  const revisions = api.getRequests('approveListing').map(({ body }) => body.revision);
  expect(revisions).toEqual([1, 2]);
});

test('offers no decision on a revision that arrived in the background', async () => {
  const { api } = await openPendingListing();

  api.state.listings = [createPendingListing({ revision: 2 })];
  await api.emitEvent({ type: 'listing.state', id: '9', state: 'published' });

  expect(await screen.findByText(/changed in the meantime/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('says so when another moderator has decided first', async () => {
  const { api } = await openPendingListing();
  api.state.listings = [createPendingListing({ state: 'published', allowedActions: [] })];
  api.refuse('approveListing', { status: 409, code: 'invalid_listing_state' });

  await pressButton('Approve');

  expect(await screen.findByText(/no longer waiting for review/)).toBeOnTheScreen();
});

test('sends a suggested reason', async () => {
  const { api } = await openPendingListing();
  await pressButton('Reject');

  await pressButton('Photos');
  await pressButton('Reject listing');

  await screen.findByText('No listing is waiting for review.');
  expect(api.getRequests('rejectListing')[0].body).toEqual({
    revision: 1,
    reason: 'The photos do not show the home that is described.',
  });
});

test('keeps the typed reason when the rejection fails', async () => {
  const { api } = await openPendingListing();
  api.refuse('rejectListing', { status: 500, code: 'server_error' });
  await pressButton('Reject');
  await fillField('Reason', 'Wrong photos.');

  await pressButton('Reject listing');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong photos.');
});

test("offers no decision on the moderator's own listing", async () => {
  await renderReviewQueue([createOwnListing({ state: 'pending' })]);

  await navigateTo('ReviewListing', { listingId: '1' });
  await screen.findByText(/checks found nothing/);

  expect(await screen.findByText(/Another moderator has to review it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('disables both decisions while offline', async () => {
  await openPendingListing();

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});
