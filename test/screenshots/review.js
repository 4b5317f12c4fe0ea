import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';
import { clickButton, openTab } from '../browser/support/listerSteps.js';

const QUEUE_ROUTE = '/moderation/listings';

async function openQueue({ openApp, t }, beforeLoad) {
  const page = await openApp({ email: logins.moderator, beforeLoad });
  await openTab(page, t, 'Review');
  return page;
}

export async function queueFilled({ openApp, capture, t }) {
  const page = await openQueue({ openApp, t });
  const firstRow = page.getByRole('button', { name: /\d\d:\d\d/ }).first();
  await firstRow.waitFor();
  await capture(page, 'queue');
  await firstRow.click();
  await page.getByRole('button', { name: t('review.approve') }).waitFor();
  await capture(page, 'listing', { height: 1500 });
  await clickButton(page, t('review.reject'));
  await clickButton(page, t('review.confirmRejection'));
  await capture(page, 'reason-missing');
  await clickButton(page, t('common.cancel'));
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
