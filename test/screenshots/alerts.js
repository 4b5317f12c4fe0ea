import { openTab } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getBell = (page, t) => page.getByRole('button', { name: t('notifications.title') });

async function openSavedSearches(page, t) {
  await openTab(page, t, 'Saved');
  await page.getByRole('radio', { name: t('saved.sections.searches') }).click();
}

async function approveNewListing(signIn) {
  const moderator = await signIn(logins.moderator);
  const { results } = await moderator.get('/moderation/listings');
  const { id, revision } = results.findLast((listing) => listing.revision === 1);
  await moderator.post(`/moderation/listings/${id}/approve`, { revision });
}

export async function notificationsFilled({ openApp, capture, t, signIn }) {
  const seeker = await signIn(logins.seeker);
  await seeker.post('/saved-searches', { maxWarmRent: 9000 });
  const page = await openApp({ email: logins.seeker });
  await getButton(page, t('common.save')).first().waitFor();
  await approveNewListing(signIn);
  await getButton(page, t('notifications.show')).waitFor();
  await capture(page, 'match');
  await getBell(page, t).click();
  await getButton(page, t('notifications.show')).waitFor({ state: 'hidden' });
  await capture(page, 'list');
}

export async function notificationsOfLister({ openApp, capture, t }) {
  const page = await openApp({ email: logins.lister });
  await getBell(page, t).click();
  await getButton(page, t('notifications.markAllRead')).click();
  await getButton(page, t('notifications.markAllRead')).waitFor({ state: 'hidden' });
  await setOffline(page);
  await capture(page, 'offline');
}

export async function searchesFilled({ openApp, capture, t, signIn }) {
  const seeker = await signIn(logins.plusSeeker);
  const [city] = (await seeker.get('/cities?query=Frankfurt')).results;
  await seeker.post('/saved-searches', {
    cityId: city.id,
    type: ['flat', 'sublet'],
    maxWarmRent: 1450,
    minArea: 45,
    minRooms: 2,
    registration: true,
  });
  const page = await openApp({ email: logins.plusSeeker });
  await page.getByRole('checkbox', { name: t('search.chips.registration') }).click();
  await getButton(page, t('alerts.save')).click();
  await getButton(page, t('alerts.saved')).waitFor();
  await capture(page, 'saved');
  await getButton(page, t('alerts.saved')).click();
  await page.getByText(t('alerts.savedMessage')).waitFor({ state: 'hidden' });
  await capture(page, 'list');
  await getButton(page, t('alerts.deleteSearch', { title: t('alerts.allCountries') })).click();
  await capture(page, 'delete');
  await getButton(page, t('common.delete')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function captureBothScreens({ openApp, capture, t }, { name, beforeLoad, texts = [] }) {
  const page = await openApp({ email: logins.newUser, beforeLoad });
  const waitForText = (text) => text && page.getByText(text).last().waitFor();
  await getBell(page, t).click();
  await waitForText(texts[0]);
  await capture(page, `notifications-${name}`);
  await getButton(page, t('common.back')).click();
  await openSavedSearches(page, t);
  await waitForText(texts[1]);
  await capture(page, `searches-${name}`);
}

const LIST_PATHS = /\/(notifications|saved-searches)$/;

export function empty(context) {
  const texts = [context.t('notifications.emptyTitle'), context.t('alerts.emptyTitle')];
  return captureBothScreens(context, { name: 'empty', texts });
}

export function loading(context) {
  const beforeLoad = (page) => holdRequests(page, LIST_PATHS);
  return captureBothScreens(context, { name: 'loading', beforeLoad });
}

export function failure(context) {
  const beforeLoad = (page) => failRequests(page, LIST_PATHS);
  const text = context.t('common.loadFailed');
  return captureBothScreens(context, { name: 'error', beforeLoad, texts: [text, text] });
}
