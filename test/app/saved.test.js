import { screen, waitFor } from '@testing-library/react-native';

import { createListing } from '../fixtures/listings';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { pressButton } from '../steps/controls';

function renderSaved(overrides) {
  const listings = [createListing({ isSaved: true, ...overrides })];
  return renderApp({ state: { listings }, route: 'Saved' });
}

test('fills the heart before the server answers', async () => {
  const { api } = await renderApp();
  api.hold('saveListing');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
});

test('lists a listing as saved before the server answers', async () => {
  const { api } = await renderApp({ route: 'Saved' });
  await screen.findByText('Nothing saved yet');
  api.hold('saveListing');
  await navigateTo('Search');

  await pressButton('Save');
  await navigateTo('Saved');

  expect(await screen.findByText('Neukölln, Berlin · €1,090')).toBeOnTheScreen();
});

test('empties the heart and names the cause when saving is refused', async () => {
  const { api } = await renderApp();
  api.refuse('saveListing', { status: 409, code: 'saved_listing_limit_reached' });
  const releaseRequests = api.hold('saveListing');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Remove from saved' });

  await releaseRequests();

  expect(await screen.findByText(/Your saved list is full/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('leaves the server in the state of the last of two quick taps', async () => {
  const { api } = await renderApp();
  const releaseRequests = api.hold('saveListing');
  await pressButton('Save');
  await pressButton('Remove from saved');

  await releaseRequests();

  await waitFor(() => expect(api.getRequests('unsaveListing')).toHaveLength(1));
  await screen.findByRole('button', { name: 'Save' });
  expect(api.state.listings[0].isSaved).toBe(false);
});

test('offers no heart on the user’s own listing', async () => {
  await renderApp({ state: { listings: [createListing({ isOwn: true })] } });

  await screen.findByText('1 home');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('shows the verdict of a saved listing', async () => {
  await renderSaved();

  expect(await screen.findByRole('button', { name: /Berlin · €1,090/ })).toHaveTextContent(
    /Fair price/,
  );
});

test('empties the heart in Search when a listing is removed from Saved', async () => {
  await renderSaved();
  await screen.findByText('Neukölln, Berlin · €1,090');

  await pressButton('Remove from saved');
  await pressButton('Find a home');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('restores a removed listing with Undo', async () => {
  const { api } = await renderSaved();
  await screen.findByText('Neukölln, Berlin · €1,090');
  await pressButton('Remove from saved');
  await screen.findByText('Nothing saved yet');

  await pressButton('Undo');

  expect(await screen.findByText('Neukölln, Berlin · €1,090')).toBeOnTheScreen();
  await waitFor(() => expect(api.state.listings[0].isSaved).toBe(true));
});

test.each(['closed', 'pending'])('marks a %s listing as no longer available', async (state) => {
  await renderSaved({ state, isAvailable: false });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('keeps the list and disables removal while offline', async () => {
  await renderSaved();
  await screen.findByText('Neukölln, Berlin · €1,090');

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Remove from saved' })).toBeDisabled();
});
