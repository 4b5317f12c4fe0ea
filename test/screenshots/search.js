import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

const BERLIN_CENTER = { latitude: 52.5, longitude: 13.42 };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getPriceMarkers = (page) => page.getByTestId('map').getByRole('button', { name: /€/ });

async function openResults({ openApp, t }) {
  const page = await openApp({ email: logins.seeker });
  await getButton(page, t('common.save')).first().waitFor();
  return page;
}

async function chooseCity(page, t, typedText) {
  await getButton(page, t('cities.choose')).click();
  const response = page.waitForResponse(new RegExp(`query=${typedText}`));
  await page.getByLabel(t('cities.searchField')).fill(typedText);
  await response;
  await page.getByText(t('cities.largest')).waitFor({ state: 'hidden' });
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function resultsFilled({ openApp, capture, t }) {
  const page = await openResults({ openApp, t });
  await chooseCity(page, t, 'Berlin');
  await page.getByRole('checkbox', { name: t('search.chips.registration') }).click();
  await capture(page, 'results');
  await getButton(page, t('search.filtersWithCount', { activeFilterCount: 1 })).click();
  await page.getByRole('checkbox', { name: t('homeTypes.flat'), exact: true }).click();
  const response = page.waitForResponse(/maxWarmRent=1200/);
  await page.getByLabel(t('search.fields.maxWarmRent')).fill('1.200');
  await response;
  await capture(page, 'filters');
  await getButton(page, t('common.close')).click();
  await setOffline(page);
  await capture(page, 'offline');
}

export async function mapFilled({ openApp, capture, t }) {
  const page = await openResults({ openApp, t });
  await getButton(page, t('search.map')).click();
  await page.getByTestId('map').getByRole('button').first().waitFor();
  await capture(page, 'countries');
  await chooseCity(page, t, 'Berlin');
  await capture(page, 'city');
  await page.getByTestId('map').getByRole('button').nth(5).dispatchEvent('click');
  await getPriceMarkers(page).first().dispatchEvent('click');
  await capture(page, 'selected');
}

export async function nearMe({ openApp, capture, t }) {
  const page = await openResults({ openApp, t });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(BERLIN_CENTER);
  await getButton(page, t('search.nearMe')).click();
  await page.getByText(t('search.sorts.distance')).waitFor();
  await capture(page, 'list');
  await getButton(page, t('units.kilometers', { value: 5 })).click();
  await page.getByRole('radio', { name: t('units.kilometers', { value: 2 }) }).click();
  await capture(page, 'radius');
  await page.getByRole('dialog').getByRole('button').last().click();
  await getButton(page, t('search.map')).click();
  await page
    .getByTestId('map')
    .getByRole('button', { name: /€.*·.*·/ })
    .first()
    .dispatchEvent('click');
  await capture(page, 'shared-point');
  await getPriceMarkers(page)
    .and(page.getByLabel(/^[^·]*·[^·]*$/))
    .first()
    .dispatchEvent('click');
  await capture(page, 'preview');
}

export async function scrolled({ openApp, capture, t }) {
  const page = await openResults({ openApp, t });
  await page.getByText(t('listings.warm'), { exact: true }).nth(2).scrollIntoViewIfNeeded();
  await getButton(page, t('search.map')).click();
  await getButton(page, t('search.list')).click();
  await capture(page, 'after-map');
}

export async function sheets({ openApp, capture, t }) {
  const page = await openResults({ openApp, t });
  await getButton(page, t('alerts.save')).click();
  await capture(page, 'city-required');
  await getButton(page, t('common.close')).click();
  await chooseCity(page, t, 'Wien');
  await getButton(page, t('cities.choose')).click();
  await capture(page, 'cities');
  await page.getByLabel(t('cities.searchField')).fill('Frankf');
  await page.getByText(t('cities.largest')).waitFor({ state: 'hidden' });
  await capture(page, 'city-matches');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('search.sortBy')).click();
  await capture(page, 'sort');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('search.chips.maxWarmRent')).click();
  await page.getByLabel(t('search.fields.maxWarmRent')).fill('50');
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByText(t('search.noMatches')).waitFor();
  await capture(page, 'empty');
}

export async function loading({ openApp, capture, t }) {
  const beforeLoad = (page) => holdRequests(page, '/listings');
  const page = await openApp({ email: logins.newUser, beforeLoad });
  await page.getByText(t('search.title')).waitFor();
  await capture(page, 'loading');
}

export async function failure({ openApp, capture, t }) {
  const beforeLoad = (page) => failRequests(page, /^\/listings/);
  const page = await openApp({ email: logins.seeker, beforeLoad });
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page, 'list');
  await getButton(page, t('search.map')).click();
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'map');
}
