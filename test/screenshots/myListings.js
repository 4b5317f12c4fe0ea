import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

async function openMyListings({ openApp, t }, options) {
  const page = await openApp({ email: logins.lister, ...options });
  await openTab(page, t, 'MyListings');
  return page;
}

export async function listFilled({ openApp, capture, t }) {
  const page = await openMyListings({ openApp, t });
  await page.getByText(t('ownListings.states.published'), { exact: true }).first().waitFor();
  await capture(page, 'list', { height: 1500 });
  await page.getByRole('tab', { name: t('ownListings.states.published') }).click();
  const actionsLabel = t('ownListings.showActions', { title: '' }).replace(/[\u2068\u2069]/g, '');
  await page.getByRole('button', { name: actionsLabel }).first().click();
  await capture(page, 'actions');
  await pressButton(page, t('ownListings.close'));
  await page.getByText(t('ownListings.closeTitle')).waitFor();
  await capture(page, 'close');
}

export async function offline({ openApp, capture, t }) {
  const page = await openMyListings({ openApp, t });
  await page.getByText(t('ownListings.states.published'), { exact: true }).first().waitFor();
  await setOffline(page);
  await capture(page, 'offline');
}

export async function empty({ openApp, capture, t }) {
  const page = await openMyListings({ openApp, t }, { email: logins.newUser });
  await page.getByText(t('ownListings.empty')).waitFor();
  await capture(page, 'empty');
}

export async function loading({ openApp, capture, t }) {
  const beforeLoad = (page) => holdRequests(page, '/account/listings');
  await capture(await openMyListings({ openApp, t }, { beforeLoad }), 'loading');
}

export async function error({ openApp, capture, t }) {
  const beforeLoad = (page) => failRequests(page, '/account/listings');
  const page = await openMyListings({ openApp, t }, { beforeLoad });
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page, 'error');
}
