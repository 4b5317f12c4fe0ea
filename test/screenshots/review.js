import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

const QUEUE_ROUTE = '/moderation/listings';
const LISTING_ROUTE = /^\/listings\/\d+$/;

async function openQueue({ openApp, t }, beforeLoad) {
  const page = await openApp({ email: logins.moderator, beforeLoad });
  await openTab(page, t, 'Review');
  return page;
}

function getFirstRow(page) {
  return page.getByRole('button', { name: /\d\d:\d\d/ }).first();
}

export async function queueFilled({ openApp, capture, t }) {
  const page = await openQueue({ openApp, t });
  const firstRow = getFirstRow(page);
  await firstRow.waitFor();
  await capture(page, 'queue');
  await firstRow.click();
  await page.getByRole('button', { name: t('review.approve') }).waitFor();
  await capture(page, 'listing', { height: 1500 });
  await pressButton(page, t('review.reject'));
  await pressButton(page, t('review.confirmRejection'));
  await capture(page, 'reason-missing');
  await pressButton(page, t('common.cancel'));
  await setOffline(page);
  await capture(page, 'offline');
}

export async function empty({ openApp, capture, t }) {
  const json = { results: [], nextCursor: null, totalCount: 0 };
  const page = await openQueue({ openApp, t }, (newPage) =>
    newPage.route(`**${QUEUE_ROUTE}`, (request) => request.fulfill({ json })),
  );
  await page.getByText(t('review.empty')).waitFor();
  await capture(page, 'empty');
}

export async function loading({ openApp, capture, t }) {
  const page = await openQueue({ openApp, t }, (newPage) => holdRequests(newPage, QUEUE_ROUTE));
  await capture(page, 'loading');
}

export async function error({ openApp, capture, t }) {
  const page = await openQueue({ openApp, t }, (newPage) => failRequests(newPage, QUEUE_ROUTE));
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page, 'error');
}

export async function listingError({ openApp, capture, t }) {
  const page = await openQueue({ openApp, t }, (newPage) => failRequests(newPage, LISTING_ROUTE));
  await getFirstRow(page).click();
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page);
}

export async function listingLoading({ openApp, capture, t }) {
  const page = await openQueue({ openApp, t }, (newPage) => holdRequests(newPage, LISTING_ROUTE));
  await getFirstRow(page).click();
  await capture(page);
}
