import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createApplication } from '../fixtures/applications';
import { createListing } from '../fixtures/listings';
import { STORED_STATE_V1 } from '../fixtures/storedState';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { waitUntilStored } from '../steps/storage';

const OFFLINE_BANNER = 'You are offline. This is what was last loaded.';
const DESCRIPTION = 'Helle Altbauwohnung mit Balkon.';

describe('a cold start with no network', () => {
  /** Opens only Search and one listing before the restart. */
  async function restartOffline() {
    const state = {
      listings: [createListing({ isSaved: true })],
      applications: [createApplication()],
    };
    const { restartApp } = await renderApp({
      state,
      route: 'ListingDetail',
      params: { listingId: '1' },
    });
    await waitUntilStored(DESCRIPTION);
    await setNetworkConnected(false);
    await restartApp();
    await setNetworkConnected(false);
  }

  test.each([
    ['Search', /2-room flat/],
    ['Saved', /2-room flat/],
    ['Applications', /2-room flat/],
    ['Profile', 'Nurse · €3,300 net'],
  ])('shows %s under a banner', async (route, expectedText) => {
    await restartOffline();

    await navigateTo(route);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  test('shows a listing that was opened before', async () => {
    await restartOffline();

    await navigateTo('ListingDetail', { listingId: '1' });

    expect(await screen.findByText(DESCRIPTION)).toBeVisible();
  });
});

describe('an unreachable server', () => {
  async function loseServer() {
    const app = await renderApp({ route: 'Profile' });
    await screen.findByText('You are ready to apply.');
    app.api.setReachable(false);
    // A listing that is not cached causes the request that gets no response.
    await navigateTo('ListingDetail', { listingId: '1' });
    await navigateTo('Profile');
    await screen.findByText(OFFLINE_BANNER);
    return app;
  }

  test('counts as offline and keeps the session', async () => {
    const { services } = await loseServer();

    expect(screen.getByText('Test Seeker')).toBeVisible();
    expect(await services.secureStore.getItem('sessionToken')).toBe('session-token');
  });

  test('counts as online again once it answers', async () => {
    await loseServer();

    await setNetworkConnected(true);

    await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
  });
});

describe('state stored in format v1', () => {
  beforeEach(() => AsyncStorage.multiSet(Object.entries(STORED_STATE_V1)));

  test('gives its language and draft', async () => {
    await renderApp({ route: 'ProfileHousehold' });

    expect(await screen.findByLabelText('Über Sie (optional)')).toHaveDisplayValue('Ruhig');
  });

  test('gives its search filters', async () => {
    const { api } = await renderApp();

    await waitFor(() => expect(api.getRequests('listListings')[0].query.maxWarmRent).toBe(1200));
  });

  test('gives its queued edit and unreported purchase', async () => {
    const { api } = await renderApp({ route: 'Profile' });

    expect(await screen.findByText(/^Hebamme · 2.900.€ netto$/)).toBeVisible();
    await screen.findByText(/^Aktiv bis/);
    expect(api.getRequests('reportPurchase')[0].body).toEqual({ proof: 'stored-proof' });
  });
});
