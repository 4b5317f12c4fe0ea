import { screen, waitFor } from '@testing-library/react-native';

import { unavailableBilling } from '../../src/services/unavailableBilling';
import { createAccount } from '../fixtures/account';
import { PLUS_FIELDS } from '../fixtures/billing';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { chooseOption, pressButton } from '../steps/controls';
import { signIn, signOut } from '../steps/profile';
import { waitUntilStored } from '../steps/storage';

const BUY_LABEL = 'Continue for €9.99 a month';
const SERVER_FAILURE = { status: 503, code: 'purchases_unavailable' };

function renderPaywall({ reason = 'profile', ...options } = {}) {
  return renderApp({ route: 'Paywall', params: { reason }, ...options });
}

describe('the offers', () => {
  test.each([
    ['letters', /used this month’s free AI letters/],
    ['photos', /all the photos that the free plan allows/],
  ])('say that the limit on %s opened them', async (reason, expectedText) => {
    await renderPaywall({ reason });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('sell the chosen period at the price of the store', async () => {
    const { services } = await renderPaywall();

    await chooseOption(/Yearly.*€0.96 a week/);
    await pressButton('Continue for €49.99 a year');
    await screen.findByText('Welcome to Plus');

    expect(services.billing.purchase).toHaveBeenCalledWith('yearly');
  });

  test('give way to the end date for a user with Plus', async () => {
    await renderPaywall({ state: { account: createAccount(PLUS_FIELDS) } });

    expect(await screen.findByText(/Plus is active until 10 February 2099/)).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('give way to a notice in a build without a store', async () => {
    await renderPaywall({ reason: 'commute', services: { billing: unavailableBilling } });

    expect(await screen.findByText('Plus cannot be bought right now')).toBeVisible();
    expect(screen.getByText('Commute times are part of Plus.')).toBeVisible();
  });

  test('cannot be bought offline', async () => {
    await renderPaywall();
    await screen.findByRole('button', { name: BUY_LABEL });

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });
});

describe('a purchase', () => {
  test('returns to the listing, which is loaded again', async () => {
    const { api } = await renderApp({ route: 'ListingDetail', params: { listingId: '1' } });
    await screen.findByText('Helle Altbauwohnung mit Balkon.');
    await navigateTo('Paywall', { reason: 'insights' });

    await pressButton(BUY_LABEL);
    await pressButton('Continue');

    expect(await screen.findByText('Helle Altbauwohnung mit Balkon.')).toBeVisible();
    expect(api.getRequests('getListing')).toHaveLength(2);
  });

  test.each([
    ['pending', () => new Promise(() => {}), 'Waiting for the store'],
    ['cancelled', async () => ({ status: 'cancelled' }), /Nothing was charged/],
    ['deferred', async () => ({ status: 'deferred' }), 'Your payment is not confirmed yet'],
    ['failed', () => Promise.reject(new Error('Declined.')), /Check your payment method/],
  ])('that is %s says so and reports nothing', async (name, purchase, expectedText) => {
    const { api, services } = await renderPaywall();
    services.billing.purchase.mockImplementation(purchase);

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(api.getRequests('reportPurchase')).toEqual([]);
  });

  test('that the server refuses names the cause', async () => {
    const { api } = await renderPaywall();
    api.refuse('reportPurchase', { status: 409, code: 'purchase_already_claimed' });

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(/belongs to another Bleibe account/)).toBeVisible();
  });

  test('is restored from the store', async () => {
    const { api, services } = await renderPaywall();
    services.billing.restore.mockResolvedValue(['earlier-proof']);

    await pressButton('Restore purchase');
    await screen.findByText('Welcome to Plus');

    expect(api.getRequests('reportPurchase')[0].body).toEqual({ proof: 'earlier-proof' });
  });

  test('cannot be restored when the store has none', async () => {
    await renderPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText(/no active subscription to restore/)).toBeVisible();
  });

  test('is renewed without a tap once its period has ended', async () => {
    const { api, services } = await renderPaywall();
    await pressButton(BUY_LABEL);
    await pressButton('Continue');
    await signOut();
    api.state.account = createAccount();
    services.billing.restore.mockResolvedValue(['renewal-proof']);

    await signIn();

    await waitFor(() =>
      expect(api.getRequests('reportPurchase').at(-1).body).toEqual({ proof: 'renewal-proof' }),
    );
  });
});

describe('a purchase whose report failed', () => {
  async function buyWithFailedReport() {
    const app = await renderPaywall();
    const restoreHandler = app.api.refuse('reportPurchase', SERVER_FAILURE);
    await pressButton(BUY_LABEL);
    await screen.findByText('Your purchase is safe');
    return { ...app, restoreHandler };
  }

  test('is reported by a retry, without a second payment', async () => {
    const { services, restoreHandler } = await buyWithFailedReport();

    restoreHandler();
    await pressButton('Try again');

    expect(await screen.findByText('Welcome to Plus')).toBeVisible();
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('is reported after a restart', async () => {
    const { restartApp, restoreHandler } = await buyWithFailedReport();
    await waitUntilStored('store-proof');

    restoreHandler();
    await restartApp();
    await navigateTo('Profile');

    expect(await screen.findByText('Active until 10 February 2099')).toBeVisible();
  });

  test('is reported after its buyer has signed out and in again', async () => {
    const { api, restoreHandler } = await buyWithFailedReport();
    await signOut();
    api.state.account = createAccount();

    restoreHandler();
    await signIn();

    await waitFor(() => expect(api.state.account.plan).toBe('plus'));
  });

  test('is not reported for another account, even by a restore', async () => {
    const { api, services, restoreHandler } = await buyWithFailedReport();
    await signOut();
    api.state.account = createAccount({ id: '2' });
    services.billing.restore.mockResolvedValue(['store-proof']);

    restoreHandler();
    await signIn();
    await navigateTo('Paywall', { reason: 'profile' });
    await pressButton('Restore purchase');

    expect(await screen.findByText(/belongs to another Bleibe account/)).toBeVisible();
    expect(api.state.account.plan).toBe('free');
  });
});
