import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

async function openPlaces({ openApp, t }, { email = logins.plusSeeker, beforeLoad } = {}) {
  const page = await openApp({ email, beforeLoad });
  await openTab(page, t, 'Profile');
  await page.getByRole('button', { name: t('commute.title') }).click();
  return page;
}

export async function empty(context) {
  const page = await openPlaces(context, { email: logins.seeker });
  await page.getByText(context.t('commute.empty')).waitFor();
  await context.capture(page, 'free-user');
}

export async function loading(context) {
  const beforeLoad = (page) => holdRequests(page, '/commute-places');
  await context.capture(await openPlaces(context, { beforeLoad }), 'skeleton');
}

export async function placesFilled(context) {
  const { capture, t } = context;
  const page = await openPlaces(context);
  await page.getByText(t('commute.explanation')).waitFor();
  await capture(page, 'list');
  await pressButton(page, t('commute.add'));
  await pressButton(page, t('common.save'));
  await capture(page, 'form-errors');
  await page.getByRole('radio', { name: t('commute.pin') }).click();
  await capture(page, 'form-pin');
  await pressButton(page, t('commute.setPin'));
  await capture(page, 'pin-picker');
  await pressButton(page, t('map.usePosition'));
  await setOffline(page);
  await capture(page, 'offline');
}

export async function serverError(context) {
  const beforeLoad = (page) => failRequests(page, '/commute-places');
  const page = await openPlaces(context, { beforeLoad });
  await page.getByText(context.t('errors.server_error')).waitFor();
  await context.capture(page, 'retry');
}
