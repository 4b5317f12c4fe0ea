import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { createAccount } from '../fixtures/account';
import { createOwnListing } from '../fixtures/ownListings';
import { renderApp, setNetworkConnected } from '../renderApp';
import { pressButton, pressTab } from '../steps/controls';

function renderMyListings(...overrides) {
  const listings = overrides.map(createOwnListing);
  return renderApp({ route: 'MyListings', state: { listings } });
}

async function chooseAction(name) {
  await pressButton(/^Actions for/);
  await pressButton(name);
}

test('offers to post a listing when there is none', async () => {
  await renderMyListings();

  await pressButton('Post a listing');

  expect(await screen.findByRole('heading', { name: 'New listing' })).toBeOnTheScreen();
});

test('offers no new listing to a suspended account', async () => {
  const account = createAccount({ suspensionReason: 'Vorkasse verlangt.' });
  await renderApp({ route: 'MyListings', state: { account, listings: [] } });
  await screen.findByText('Your account is suspended');

  expect(screen.getByRole('button', { name: 'New listing' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Post a listing' })).toBeNull();
});

test('shows the counts of all and of new applications', async () => {
  await renderMyListings({ applicationCount: 24, newApplicationCount: 5 });

  expect(await screen.findByRole('button', { name: '24 applications, 5 new' })).toBeOnTheScreen();
});

test('shows only the listings of the selected state', async () => {
  await renderMyListings({ id: '1', areaM2: 76 }, { id: '2', areaM2: 15, state: 'pending' });

  await pressTab('In review 1');

  expect(await screen.findByText('2-room flat · 15 m²')).toBeOnTheScreen();
  expect(screen.queryByText('2-room flat · 76 m²')).toBeNull();
});

test('shows a review decision without a refresh', async () => {
  const { api } = await renderMyListings({ state: 'pending' });
  await screen.findByText('In review');

  api.state.listings = [createOwnListing()];
  await api.emitEvent({ type: 'listing.state', id: '1', state: 'published' });

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

test('tells a takedown from a closed listing, with its reason', async () => {
  await renderMyListings({
    state: 'closed',
    takenDownAt: '2027-01-06T10:00:00Z',
    rejectReason: 'The flat does not exist.',
  });

  expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
  expect(screen.getByText('The flat does not exist.')).toBeOnTheScreen();
});

test('closes a published listing after a confirmation', async () => {
  await renderMyListings({});

  await chooseAction(/Close listing/);
  await screen.findByText('Close this listing?');
  await pressButton('Close listing');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('shows in the dialog why closing failed', async () => {
  const { api } = await renderMyListings({});
  api.refuse('closeListing', { status: 409, code: 'invalid_listing_state' });

  await chooseAction(/Close listing/);
  await screen.findByText('Close this listing?');
  await pressButton('Close listing');

  expect(await screen.findByText(/status of this listing has changed/)).toBeOnTheScreen();
});

test('deletes a listing that was never published', async () => {
  await renderMyListings({ state: 'draft' });

  await chooseAction(/Delete/);
  await screen.findByText('Delete this listing?');
  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByText('2-room flat · 58 m²')).toBeNull());
});

test('submits a complete draft from the list', async () => {
  await renderMyListings({ state: 'draft' });

  await chooseAction(/Submit for review/);

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

test('opens the form when a submitted draft is incomplete', async () => {
  const { api } = await renderMyListings({ state: 'draft' });
  api.refuse('submitListing', { status: 400, code: 'invalid_input' });

  await chooseAction(/Submit for review/);

  expect(await screen.findByRole('heading', { name: 'Edit listing' })).toBeOnTheScreen();
});

test('disables submitting while offline', async () => {
  await renderMyListings({ state: 'draft' });
  await pressButton(/^Actions for/);

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: /Submit for review/ })).toBeDisabled();
});

test('loads the list again after a failure', async () => {
  const api = createFakeApi({ listings: [createOwnListing()] });
  const restoreHandler = api.refuse('listOwnListings', { status: 400, code: 'invalid_cursor' });
  await renderApp({ api, route: 'MyListings' });
  await screen.findByText('This could not be loaded');

  restoreHandler();
  await pressButton('Try again');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});
