import { pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';
import { openFirstListing } from '../browser/support/listingSteps.js';

const LISTING_ROUTE = /^\/listings\/\d+$/;

/** Opens the newest listing with the values that `getOverrides` returns for it. */
async function openChangedListing({ openApp, t }, getOverrides) {
  const page = await openApp({ email: logins.seeker });
  await page.route(
    ({ pathname }) => LISTING_ROUTE.test(pathname),
    async (route) => {
      const response = await route.fetch();
      const listing = await response.json();
      await route.fulfill({ response, json: { ...listing, ...getOverrides(listing) } });
    },
  );
  await openFirstListing(page, t);
  await page.getByText(t('priceCheck.title')).waitFor();
  return page;
}

function scrollToChecks(page, t) {
  return page.getByText(t('priceCheck.title')).evaluate((heading) => {
    heading.style.scrollMarginTop = '130px';
    heading.scrollIntoView();
  });
}

export async function detailFilled({ openApp, capture, t }) {
  const page = await openApp({ email: logins.plusSeeker });
  await openFirstListing(page, t);
  await page.getByText(t('priceCheck.insights.thisHome'), { exact: true }).waitFor();
  await capture(page, 'top');
  await scrollToChecks(page, t);
  await capture(page, 'checks');
  await page.getByText(t('listingDetail.approximateArea')).scrollIntoViewIfNeeded();
  await capture(page, 'end');
}

export async function overlays({ openApp, capture, t }) {
  const page = await openApp({ email: logins.seeker });
  await openFirstListing(page, t);
  await pressButton(page, t('listingDetail.showPhoto', { number: 2 }));
  await pressButton(page, t('listingDetail.enlargePhoto', { number: 2 }));
  await capture(page, 'photo');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('glossary.explain', { term: 'Anmeldung' }));
  await capture(page, 'glossary');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('map.enlarge'));
  await capture(page, 'map');
}

export async function flagged(context) {
  const page = await openChangedListing(context, ({ fairPrice, utilitiesCheck }) => ({
    fairPrice: { ...fairPrice, verdict: 'unusually_low', ratio: 0.62 },
    deposit: 5200,
    depositCheck: { rule: 'swiss_limit', isFlagged: true, limit: 3900, coldRentMonths: 4.73 },
    utilitiesCheck: { ...utilitiesCheck, verdict: 'high', isFlagged: true },
  }));
  await scrollToChecks(page, context.t);
  await context.capture(page, 'checks');
}

export async function loading({ openApp, capture, t }) {
  const page = await openApp({ email: logins.newUser });
  await holdRequests(page, LISTING_ROUTE);
  await openFirstListing(page, t);
  await page.getByRole('button', { name: t('apply.completeProfile') }).waitFor();
  await capture(page, 'from-card');
}

export async function offline(context) {
  const page = await openChangedListing(context, () => ({}));
  await setOffline(page);
  await page.getByText(context.t('apply.offline')).waitFor();
  await context.capture(page, 'cached');
}

export async function removed({ openApp, capture, t }) {
  const page = await openApp({ email: logins.seeker });
  await failRequests(page, LISTING_ROUTE, { status: 404, code: 'not_found' });
  await openFirstListing(page, t);
  await page.getByText(t('errors.listing_unavailable')).waitFor();
  await capture(page, 'not-found');
}

export async function serverError({ openApp, capture, t }) {
  const page = await openApp({ email: logins.seeker });
  await failRequests(page, LISTING_ROUTE);
  await openFirstListing(page, t);
  await page.getByText(t('errors.server_error')).waitFor();
  await capture(page, 'retry');
}

export async function unavailable(context) {
  const page = await openChangedListing(context, ({ coldRent }) => ({
    isAvailable: false,
    district: 'Alt-Hohenschönhausen Nord am Obersee',
    registrationPossible: false,
    availableUntil: '2030-09-30',
    utilities: 0,
    warmRent: coldRent,
  }));
  await context.capture(page, 'long-text');
}
