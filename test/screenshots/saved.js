import { openTab } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

async function openSaved({ openApp, t }, options) {
  const page = await openApp({ email: logins.seeker, ...options });
  await openTab(page, t, 'Saved');
  return page;
}

export async function savedFilled({ openApp, capture, t }) {
  const page = await openSaved({ openApp, t });
  await capture(page, 'list');
  await page
    .getByRole('button', { name: t('saved.remove') })
    .last()
    .click();
  await capture(page, 'undo');
  await page.getByRole('button', { name: t('common.undo') }).click();
  await setOffline(page);
  await capture(page, 'offline');
}

export async function empty({ openApp, capture, t }) {
  const page = await openSaved({ openApp, t }, { email: logins.newUser });
  await page.getByText(t('saved.emptyTitle')).waitFor();
  await capture(page, 'empty');
}

export async function loading({ openApp, capture, t }) {
  const beforeLoad = (page) => holdRequests(page, '/saved-listings');
  await capture(await openSaved({ openApp, t }, { beforeLoad }), 'loading');
}

export async function failure({ openApp, capture, t }) {
  const beforeLoad = (page) => failRequests(page, '/saved-listings');
  const page = await openSaved({ openApp, t }, { beforeLoad });
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page, 'error');
}
