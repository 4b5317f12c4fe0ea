import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import en from '../../src/i18n/locales/en.json';
import { BERLIN, VIENNA } from '../fixtures/cities';
import { createSavedSearch } from '../fixtures/savedSearches';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { chooseOption, pressButton } from '../steps/controls';
import { expectLastQuery } from '../steps/search';

function createViennaSearch() {
  return createSavedSearch({
    country: 'AT',
    city: VIENNA,
    types: ['flat'],
    maxWarmRent: 1200,
    registration: true,
  });
}

async function toggleRegistration() {
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Registration' }));
}

async function openSavedSearches() {
  await navigateTo('Saved');
  await chooseOption('Searches');
}

async function renderSavedSearches(savedSearches = [createViennaSearch()]) {
  const app = await renderApp({ state: { savedSearches } });
  await openSavedSearches();
  return app;
}

const findMailSwitch = () => screen.findByRole('switch', { name: 'Also by email' });

describe('saving a search', () => {
  test('sends the current filters and then shows the search as saved', async () => {
    const { api } = await renderApp();
    await toggleRegistration();

    await pressButton('Save search');

    expect(await screen.findByRole('button', { name: 'Search saved' })).toBeOnTheScreen();
    expect(api.getRequests('createSavedSearch')[0].body).toEqual({ registration: true });
  });

  test('offers saving again once a filter differs', async () => {
    await renderApp({ state: { savedSearches: [createSavedSearch({ registration: true })] } });
    await toggleRegistration();
    await screen.findByRole('button', { name: 'Search saved' });

    await toggleRegistration();

    expect(await screen.findByRole('button', { name: 'Save search' })).toBeOnTheScreen();
  });

  test('asks for a city or a filter before saving everything', async () => {
    const { api } = await renderApp();

    await pressButton('Save search');

    expect(await screen.findByText('Choose a city or a filter first.')).toBeOnTheScreen();
    expect(api.getRequests('createSavedSearch')).toEqual([]);
  });

  test('saves a chosen city in place of the position', async () => {
    const { api } = await renderApp();
    await pressButton('Near me');
    await expectLastQuery(api, 'listListings', { sort: 'distance' });
    await pressButton('Save search');
    await screen.findByText(/We never store your location/);

    await pressButton(/Germany/);

    await screen.findByRole('button', { name: 'Search saved' });
    expect(api.getRequests('createSavedSearch').map(({ body }) => body)).toEqual([
      { country: 'DE', cityId: BERLIN.id },
    ]);
  });

  test('leads to the saved searches when the limit is reached', async () => {
    const { api } = await renderApp({ state: { savedSearches: [createViennaSearch()] } });
    api.refuse('createSavedSearch', { status: 409, code: 'saved_search_limit' });
    await toggleRegistration();
    await pressButton('Save search');
    await screen.findByText('You cannot save more searches. Delete one first.');

    await pressButton('Manage');

    expect(await findMailSwitch()).toBeOnTheScreen();
  });
});

describe('managing saved searches', () => {
  test('describes a search by its city and filters', async () => {
    await renderSavedSearches();

    const name = /Vienna.*Registration possible.*Flat.*Up to €1,200/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens a search in place of a search around the user', async () => {
    const { api } = await renderApp({ state: { savedSearches: [createViennaSearch()] } });
    await pressButton('Near me');
    await expectLastQuery(api, 'listListings', { sort: 'distance' });
    await openSavedSearches();

    await pressButton(/Vienna.*Flat/);

    await screen.findByRole('button', { name: 'Search saved' });
    await expectLastQuery(api, 'listListings', {
      cityId: VIENNA.id,
      type: ['flat'],
      maxWarmRent: 1200,
      registration: true,
      sort: 'newest',
    });
  });

  test('switches the mail of a search off', async () => {
    const { api } = await renderSavedSearches();

    await fireEvent.press(await findMailSwitch());

    await waitFor(() => expect(api.state.savedSearches[0].isMailEnabled).toBe(false));
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  test('restores the mail switch when the change fails', async () => {
    const { api } = await renderSavedSearches();
    api.refuse('updateSavedSearch', { status: 500, code: 'server_error' });

    await fireEvent.press(await findMailSwitch());

    await screen.findByText(en.errors.server_error);
    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  test('deletes a search after confirmation', async () => {
    await renderSavedSearches();
    await pressButton('Delete search: Vienna');

    await pressButton('Delete');

    expect(await screen.findByText('No saved searches yet')).toBeOnTheScreen();
  });

  test('keeps the searches readable but unchangeable offline', async () => {
    await renderSavedSearches();
    await findMailSwitch();

    await setNetworkConnected(false);

    expect(await findMailSwitch()).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete search: Vienna' })).toBeDisabled();
  });
});
