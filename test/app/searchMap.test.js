import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { BERLIN } from '../fixtures/cities';
import { createFairPrice, createListing } from '../fixtures/listings';
import { renderApp } from '../renderApp';
import { chooseOption, pressButton } from '../steps/controls';
import { expectLastQuery } from '../steps/search';
import { readDeviceStorage, waitUntilStored } from '../steps/storage';

async function renderResults(options) {
  const app = await renderApp(options);
  await screen.findByText('1 home');
  return app;
}

async function renderMap(options) {
  const app = await renderApp(options);
  await pressButton('Map');
  return app;
}

describe('map', () => {
  test('uses the filters of the list', async () => {
    const { api } = await renderResults();
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Registration' }));

    await pressButton('Map');

    await expectLastQuery(api, 'getListingMap', { registration: true });
  });

  test('names the price and the verdict on a marker', async () => {
    const fairPrice = createFairPrice({ verdict: 'expensive' });

    await renderMap({ state: { listings: [createListing({ warmRent: 1449.6, fairPrice })] } });

    expect(await screen.findByRole('button', { name: '€1,450 · Expensive' })).toBeOnTheScreen();
  });

  test('opens a preview card from a marker', async () => {
    await renderMap();

    await pressButton('€1,090 · Fair price');

    expect(await screen.findByRole('button', { name: /2-room flat · 58 m²/ })).toBeOnTheScreen();
  });

  test('closes the preview card on a tap on the map', async () => {
    await renderMap();
    await pressButton('€1,090 · Fair price');
    await screen.findByText('2-room flat · 58 m²');

    await fireEvent(screen.getByTestId('map'), 'mapPress');

    await waitFor(() => expect(screen.queryByText('2-room flat · 58 m²')).toBeNull());
  });

  test('moves a selected marker above its preview card', async () => {
    const { api } = await renderMap({ state: { listings: [createListing({ lat: 52.18 })] } });
    const bounds = { south: 52, west: 13, north: 53, east: 14 };
    await fireEvent(await screen.findByTestId('map'), 'boundsChange', bounds);

    await pressButton('€1,090 · Fair price');

    await expectLastQuery(api, 'getListingMap', { south: 51.5, west: 13, north: 52.5, east: 14 });
  });

  test('keeps the preview card when its marker joins a cluster', async () => {
    const { api } = await renderMap();
    await pressButton('€1,090 · Fair price');
    const bounds = { south: 52.3, west: 13.1, north: 52.7, east: 13.7 };
    const clusters = [{ lat: 52.5, lng: 13.4, count: 2, bounds }];
    api.replaceHandler('getListingMap', () => ({ markers: [], clusters, totalCount: 2 }));

    await fireEvent(screen.getByTestId('map'), 'boundsChange', bounds);
    await screen.findByRole('button', { name: '2 homes' });

    expect(await screen.findByText('2-room flat · 58 m²')).toBeOnTheScreen();
  });

  test('closes the preview card when a filter changes', async () => {
    await renderMap();
    await pressButton('€1,090 · Fair price');
    await screen.findByText('2-room flat · 58 m²');

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Registration' }));

    await waitFor(() => expect(screen.queryByText('2-room flat · 58 m²')).toBeNull());
  });

  test('returns to the same mounted list', async () => {
    await renderResults();
    const cardTitle = screen.getByText('2-room flat · 58 m²');
    await pressButton('Map');

    await pressButton('List');

    expect(cardTitle).toBeOnTheScreen();
  });

  test('lists the listings that share a point', async () => {
    const listings = [
      createListing({ id: '1', areaM2: 58 }),
      createListing({ id: '2', areaM2: 70 }),
      createListing({ id: '3', areaM2: 90, lat: 52.6 }),
    ];
    await renderMap({ state: { listings } });

    await pressButton('€1,090 · Fair price · 2 homes');

    expect(await screen.findAllByRole('button', { name: /2-room flat/ })).toHaveLength(2);
  });

  test('zooms to the bounds of a cluster', async () => {
    const bounds = { south: 52.3, west: 13.1, north: 52.7, east: 13.7 };
    const clusters = [{ lat: 52.5, lng: 13.4, count: 140, bounds }];
    const api = createFakeApi();
    api.replaceHandler('getListingMap', () => ({ markers: [], clusters, totalCount: 140 }));
    await renderMap({ api });

    await pressButton('140 homes');

    await expectLastQuery(api, 'getListingMap', bounds);
  });

  test('limits a zoomed-out viewport to valid coordinates', async () => {
    const { api } = await renderMap();

    const bounds = { south: -95, west: -200, north: 95, east: 200 };
    await fireEvent(await screen.findByTestId('map'), 'boundsChange', bounds);

    await expectLastQuery(api, 'getListingMap', { south: -90, west: -180, north: 90, east: 180 });
  });

  test('says when the viewport has no listing', async () => {
    await renderMap({ state: { listings: [] } });

    expect(await screen.findByText(/No homes here/)).toBeOnTheScreen();
  });
});

describe('near me', () => {
  test('does not ask for the location before the tap', async () => {
    const { services } = await renderResults();

    expect(services.location.getCurrentPoint).not.toHaveBeenCalled();
  });

  test('searches around the rounded position, nearest first', async () => {
    const { api } = await renderResults();

    await pressButton('Near me');

    const expectedQuery = { lat: 52.499, lng: 13.412, radiusKm: 5, sort: 'distance' };
    await expectLastQuery(api, 'listListings', expectedQuery);
  });

  test('changes the radius', async () => {
    const { api } = await renderResults();
    await pressButton('Near me');
    await pressButton('5 km');

    await chooseOption('25 km');
    await pressButton(/^Show/);

    await expectLastQuery(api, 'listListings', { radiusKm: 25 });
  });

  test('stores neither the position nor a distance', async () => {
    const { api } = await renderResults();
    api.state.listings = [createListing({ distanceKm: 1.234 })];
    await pressButton('Near me');
    await screen.findByText(/1.2 km/);

    // A later write of the cache shows that the search around the position has been skipped.
    api.state.listings = [createListing({ cityId: BERLIN.id, district: 'Wedding' })];
    await pressButton('Choose a city');
    await pressButton(/Germany/);
    await waitUntilStored(/Wedding/);

    expect(readDeviceStorage()).not.toMatch(/52\.49[89]|1\.234/);
  });

  test.each([
    ['denied', /may not use your location/],
    ['unavailable', /location could not be found/],
  ])('keeps the results when the location is %s', async (status, expectedMessage) => {
    await renderResults({ services: { location: { getCurrentPoint: async () => ({ status }) } } });

    await pressButton('Near me');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('1 home')).toBeOnTheScreen();
  });
});
