import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { VIENNA } from '../fixtures/cities';
import { createListing } from '../fixtures/listings';
import { renderApp, setNetworkConnected } from '../renderApp';
import { chooseOption, pickDateValue, pressButton } from '../steps/controls';
import { expectLastQuery } from '../steps/search';
import { waitUntilStored } from '../steps/storage';

const createListings = () => [
  createListing({ id: '1', district: 'Neukölln', warmRent: 1090 }),
  createListing({ id: '2', district: 'Moabit', warmRent: 1450, registrationPossible: false }),
];

async function renderSearch(options) {
  const app = await renderApp({ state: { listings: createListings() }, ...options });
  await screen.findByText('2 homes');
  return app;
}

async function chooseVienna() {
  await pressButton('Choose a city');
  await pressButton(/Vienna/);
  await waitFor(() => expect(screen.queryByLabelText('City name')).toBeNull());
}

async function typeMaxRent(text) {
  await fireEvent.changeText(await screen.findByLabelText('Max. warm rent'), text);
}

describe('results', () => {
  test('shows the warm rent, verdict and title on a card', async () => {
    await renderSearch();

    expect(screen.getByRole('button', { name: /Neukölln, Berlin/ })).toHaveTextContent(
      /€1,090.*Fair price.*2-room flat · 58 m²/,
    );
  });

  test('opens a listing from its card', async () => {
    await renderSearch();

    await pressButton(/Moabit/);

    expect(await screen.findAllByText('2-room flat in Moabit')).not.toHaveLength(0);
  });

  test('marks a capped count with a plus', async () => {
    const api = createFakeApi();
    api.replaceHandler('listListings', (request, listListings) => ({
      ...listListings(request),
      totalCount: 1000,
      isTotalCountCapped: true,
    }));

    await renderApp({ api });

    expect(await screen.findByText('1,000+ homes')).toBeOnTheScreen();
  });

  test('loads the next page when the end of the list is near', async () => {
    const [first, second] = createListings();
    const api = createFakeApi();
    api.replaceHandler('listListings', ({ query }) => ({
      results: [query.cursor ? second : first],
      nextCursor: query.cursor ? null : 'page-2',
      totalCount: 2,
      isTotalCountCapped: false,
    }));

    await renderApp({ api });

    expect(await screen.findByRole('button', { name: /Moabit/ })).toBeOnTheScreen();
  });

  test('sorts by warm rent', async () => {
    const { api } = await renderSearch();

    await pressButton('Sort by');
    await chooseOption(/Lowest rent/);

    await expectLastQuery(api, 'listListings', { sort: 'warmRent' });
  });

  test('offers to reset the filters when nothing matches', async () => {
    await renderSearch();
    await pressButton('Rent');
    await typeMaxRent('100');
    await pressButton('Show 0 homes');
    await screen.findByText('No listings match; widen your filters.');

    await pressButton('Reset filters');

    expect(await screen.findByText('2 homes')).toBeOnTheScreen();
  });

  test('retries after a failure', async () => {
    const api = createFakeApi();
    const restoreHandler = api.refuse('listListings', { status: 400, code: 'invalid_input' });
    await renderApp({ api });
    await screen.findByText('This could not be loaded');
    restoreHandler();

    await pressButton('Try again');

    expect(await screen.findByText('1 home')).toBeOnTheScreen();
  });

  test('shows the last results under the offline banner after a restart', async () => {
    const { restartApp } = await renderSearch();
    await waitUntilStored(/Moabit/);
    await setNetworkConnected(false);

    await restartApp();
    await setNetworkConnected(false);

    expect(await screen.findByRole('button', { name: /Moabit/ })).toBeOnTheScreen();
    expect(screen.getByText('You are offline. This is what was last loaded.')).toBeOnTheScreen();
  });

  test('does not show the results of other filters while offline', async () => {
    await renderSearch();
    await setNetworkConnected(false);

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Registration' }));

    await screen.findByText('This will load by itself when you are back online.');
    expect(screen.queryByRole('button', { name: /Moabit/ })).toBeNull();
  });
});

describe('filters', () => {
  test('sends every filter of the sheet', async () => {
    const { api } = await renderSearch();
    await pressButton('Filters');

    await chooseOption('Austria');
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Sublet' }));
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Flat' }));
    await typeMaxRent('1.200');
    await fireEvent.changeText(screen.getByLabelText('Min. area'), '45,5 qm');
    await chooseOption('2+');
    await pickDateValue('Move in by', '2099-04-01');
    await fireEvent.press(screen.getByRole('switch', { name: 'Registration possible' }));

    await expectLastQuery(api, 'listListings', {
      country: 'AT',
      type: ['flat', 'sublet'],
      maxWarmRent: 1200,
      minArea: 45.5,
      minRooms: 2,
      availableFrom: '2099-04-01',
      registration: true,
    });
  });

  test('shows the counted results without requesting them again', async () => {
    const { api } = await renderSearch();
    await pressButton('Rent');
    await typeMaxRent('1200');

    await pressButton('Show 1 home');

    await screen.findByText('1 home');
    const requests = api.getRequests('listListings');
    expect(requests.filter(({ query }) => query.maxWarmRent)).toHaveLength(1);
  });

  test('discards the changes of a sheet that is closed', async () => {
    await renderSearch();
    await pressButton('Rent');
    await typeMaxRent('1200');
    await screen.findByRole('button', { name: 'Show 1 home' });

    await pressButton('Close');

    expect(await screen.findByText('2 homes')).toBeOnTheScreen();
  });

  test('refuses a rent that is not a number, and keeps the text', async () => {
    await renderSearch();
    await pressButton('Rent');
    await typeMaxRent('cheap');

    await pressButton('Apply filters');

    expect(await screen.findByText('Enter a number, without words.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max. warm rent')).toHaveDisplayValue('cheap');
  });

  test('resets only the filter of its own sheet', async () => {
    await renderSearch();
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Registration' }));
    await pressButton('Rent');
    await typeMaxRent('100');
    await screen.findByRole('button', { name: 'Show 0 homes' });

    await pressButton('Reset');

    expect(await screen.findByRole('button', { name: 'Show 1 home' })).toBeOnTheScreen();
  });

  test('ignores a move-in date that has passed', async () => {
    const { api } = await renderSearch();
    await pressButton('Move-in');
    await pickDateValue('Move in by', '2020-04-01');
    await pressButton(/^Show/);

    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Registration' }));

    await screen.findByText('1 home');
    const queries = api.getRequests('listListings').map(({ query }) => query);
    expect(queries.find((query) => query.registration)).not.toHaveProperty('availableFrom');
  });

  test('remembers the filters after a restart', async () => {
    const { restartApp } = await renderSearch();
    await chooseVienna();
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Registration' }));
    await waitUntilStored(/"filters":.*"registration":true\},"sort"/);

    await restartApp();

    expect(await screen.findByRole('checkbox', { name: 'Registration' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Choose a city' })).toHaveTextContent(/Vienna/);
  });
});

describe('city', () => {
  test('searches in the city that matches the typed text', async () => {
    const { api } = await renderSearch();
    await pressButton('Choose a city');

    await fireEvent.changeText(await screen.findByLabelText('City name'), 'Wi');
    await expectLastQuery(api, 'listCities', { query: 'Wi' });
    await pressButton(/Vienna/);

    await expectLastQuery(api, 'listListings', { cityId: VIENNA.id });
  });

  test('says when no city matches', async () => {
    await renderSearch();
    await pressButton('Choose a city');

    await fireEvent.changeText(await screen.findByLabelText('City name'), 'Atlantis');

    expect(await screen.findByText(/No city has this name/)).toBeOnTheScreen();
  });

  test('lists a recent city before the largest ones', async () => {
    await renderSearch();
    await chooseVienna();

    await pressButton('Choose a city');

    const rows = await screen.findAllByRole('button', { name: /Austria|Germany/ });
    expect(rows[0]).toHaveTextContent(/Vienna/);
  });

  test('drops the city when another country is chosen', async () => {
    const { api } = await renderSearch();
    await chooseVienna();
    await pressButton('Filters');

    await chooseOption('Germany');

    await expectLastQuery(api, 'listListings', { country: 'DE' });
    expect(api.getRequests('listListings').at(-1).query).not.toHaveProperty('cityId');
  });
});
