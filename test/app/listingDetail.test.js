import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { createAccount } from '../fixtures/account';
import { createApplication } from '../fixtures/applications';
import { createFairPrice } from '../fixtures/listings';
import { createOwnListing } from '../fixtures/ownListings';
import { renderApp, setNetworkConnected } from '../renderApp';
import { openListing } from '../steps/apply';
import { pressButton } from '../steps/controls';

const MARKET_INSIGHTS = {
  p25: 12.9,
  p75: 18.4,
  distribution: [
    { minPerM2: 10, maxPerM2: 15, count: 12 },
    { minPerM2: 15, maxPerM2: 20, count: 28 },
  ],
  listingBinIndex: 1,
};

describe('listing', () => {
  test("opens from the card's data before the server answers", async () => {
    const { api } = await renderApp();
    api.hold('getListing');

    await pressButton(/2-room flat/);
    await screen.findByRole('button', { name: 'Apply', disabled: false });

    expect(screen.getByRole('heading', { name: '2-room flat in Neukölln' })).toBeOnTheScreen();
    expect(screen.getByText('€880')).toBeOnTheScreen();
  });

  test('says offline that the rest of a card will load later', async () => {
    await renderApp();
    await screen.findByRole('button', { name: /2-room flat/ });
    await setNetworkConnected(false);

    await pressButton(/2-room flat/);

    expect(await screen.findByText(/further photos will load/)).toBeOnTheScreen();
  });

  test('shows the city in place of the street', async () => {
    await openListing();

    expect(await screen.findByText('Berlin · street shown after you apply')).toBeOnTheScreen();
  });

  test('marks only the approximate area on the map', async () => {
    await openListing();

    expect(await screen.findByText(/approximate area, not the building/)).toBeOnTheScreen();
  });

  test('enlarges the photo whose thumbnail was chosen', async () => {
    await openListing();

    await pressButton('Show photo 2');
    await pressButton('Enlarge photo 2');

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
    expect(screen.getByTestId('image-viewer')).toHaveProp('source', {
      uri: 'https://api.bleibe.test/photos/kitchen.jpg',
    });
  });

  test.each(['Anmeldung', 'Kaution', 'Kaltmiete', 'Nebenkosten', 'Warmmiete'])(
    'explains the German term %s',
    async (term) => {
      await openListing();

      await pressButton(`What does ${term} mean?`);

      expect(await screen.findByRole('heading', { name: term })).toBeOnTheScreen();
    },
  );

  test('says that a removed listing is no longer available', async () => {
    await openListing({ state: { listings: [] } });

    expect(await screen.findByText('This listing is no longer available.')).toBeOnTheScreen();
  });

  test('loads again after a failure', async () => {
    const api = createFakeApi();
    const restoreHandler = api.refuse('getListing', { status: 403, code: 'forbidden' });
    await openListing({ api });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    restoreHandler();

    await fireEvent.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Price check' })).toBeOnTheScreen();
  });
});

describe('bar', () => {
  test('opens the application that was already sent', async () => {
    const application = createApplication({ letterDe: 'Mein Anschreiben' });
    await openListing({
      listing: { applicationId: application.id },
      state: { applications: [application] },
    });

    await pressButton('View application');

    expect(await screen.findByText('Mein Anschreiben')).toBeOnTheScreen();
  });

  test("leads from the user's own listing to My Listings", async () => {
    await openListing({ state: { listings: [createOwnListing({ id: '1' })] } });

    await pressButton('Manage your listing');
    await screen.findByRole('button', { name: 'Edit' });

    expect(await screen.findByRole('tab', { name: 'My Listings' })).toBeSelected();
  });

  test('replaces Apply with a notice while the account is suspended', async () => {
    await openListing({ state: { account: createAccount({ suspensionReason: 'Betrug' }) } });

    expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });

  test('offers no Apply for a closed listing', async () => {
    await openListing({ listing: { state: 'closed', isAvailable: false } });

    await screen.findByText('This listing is no longer available.');

    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });
});

describe('price check', () => {
  test('shows the median of homes of a similar size', async () => {
    const similarSize = { minAreaM2: 45, maxAreaM2: 60, sampleSize: 20, medianColdPerM2: 16.2 };
    await openListing({ listing: { fairPrice: createFairPrice({ similarSize }) } });

    expect(await screen.findByText('45 to 60 m²')).toBeOnTheScreen();
    expect(screen.getByText('€16.20/m²')).toBeOnTheScreen();
  });

  test('says that it is not the legal rent index', async () => {
    await openListing();

    expect(await screen.findByText(/asking rents.*not the legal rent index/)).toBeOnTheScreen();
  });

  test('warns of scams at an unusually low rent', async () => {
    const fairPrice = createFairPrice({ verdict: 'unusually_low', ratio: 0.5 });
    await openListing({ listing: { fairPrice } });

    expect(await screen.findByText(/Scams often use a very low rent/)).toBeOnTheScreen();
  });

  test('offers no insights without enough data', async () => {
    const values = { verdict: 'not_enough_data', ratio: null, medianColdPerM2: null };
    await openListing({ listing: { fairPrice: createFairPrice(values) } });

    await screen.findByText(/Berlin has too few listings of this type/);

    expect(screen.queryByText('Market insights')).toBeNull();
  });

  test('opens the Paywall from the locked market insights', async () => {
    await openListing();

    await pressButton(/Market insights/);

    expect(await screen.findByRole('heading', { name: 'Bleibe Plus' })).toBeOnTheScreen();
  });

  test('shows the quartiles and the chart with Plus', async () => {
    const fairPrice = createFairPrice({ marketInsights: MARKET_INSIGHTS });
    await openListing({ listing: { fairPrice } });

    expect(await screen.findByText(/€12.90\/m² to €18.40\/m²/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /from €10.00\/m² to €20.00\/m²/ })).toBeOnTheScreen();
  });

  test.each([
    ['german_limit', false, 2640, /^€2,640 is not more than 3 cold rents \(€2,640\)/],
    ['austrian_custom', false, null, /3× .* No German limit applies\. Three months is customary/],
    ['swiss_limit', false, 3270, /3× .* No German limit applies\. Swiss law .*Art\. 257e OR/],
    ['swiss_limit', true, 2400, /^Deposit is over the Swiss limit$/],
  ])('explains the rule %s with isFlagged %s', async (rule, isFlagged, limit, expectedText) => {
    await openListing({ listing: { depositCheck: { rule, isFlagged, limit, coldRentMonths: 3 } } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says when no deposit is asked', async () => {
    await openListing({ listing: { deposit: 0 } });

    expect(await screen.findByText('No deposit')).toBeOnTheScreen();
  });

  test.each([
    ['normal', 3.5, '€6.00/m². The Berlin median is €3.50/m².'],
    ['high', 3.5, 'Utilities are unusually high'],
    ['not_stated', 3.5, 'Utilities are included or not stated'],
    ['not_enough_data', null, '€6.00/m². Berlin has too few listings to compare.'],
  ])('explains the utilities verdict %s', async (verdict, medianUtilPerM2, expectedText) => {
    const isFlagged = verdict === 'high';
    const utilitiesCheck = { verdict, isFlagged, utilitiesPerM2: 6, medianUtilPerM2 };
    await openListing({ listing: { utilitiesCheck } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
