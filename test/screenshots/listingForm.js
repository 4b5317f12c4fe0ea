import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';
import {
  fillListingForm,
  getSamplePhotoPaths,
  pickListingPhotos,
} from '../browser/support/listerSteps.js';

const LISTING_ROUTE = /^\/listings\/\d+$/;
const PHOTO_PATHS = getSamplePhotoPaths('living_room_01', 'kitchen_01', 'bedroom_01', 'bedroom_02');

async function openForm({ openApp, t }, buttonKey = 'listingForm.newTitle', options = {}) {
  const page = await openApp({ email: logins.lister, ...options });
  await openTab(page, t, 'MyListings');
  await pressButton(page, t(buttonKey));
  return page;
}

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

export async function newFilled({ openApp, capture, t }) {
  const page = await openForm({ openApp, t });
  await fillListingForm(page, t, { coldRent: '1.200,50' });
  await pickListingPhotos(page, t, PHOTO_PATHS);
  const lastPhotoName = t('listingForm.photos.position', { position: 4, photoCount: 4 });
  await page.getByRole('button', { name: lastPhotoName }).waitFor();
  await page.getByText(t('listingForm.type')).scrollIntoViewIfNeeded();
  await capture(page, 'address');
  await scrollToHeading(page, t('listingForm.photos.title'));
  await capture(page, 'photos-and-rent');
  await scrollToHeading(page, t('listingForm.details'));
  await capture(page, 'details');
  await scrollToHeading(page, t('listingForm.checks'));
  await capture(page, 'checks');
  await pressButton(page, lastPhotoName);
  await capture(page, 'photo-order');
}

export async function invalid({ openApp, capture, t }) {
  const page = await openForm({ openApp, t });
  await page.getByRole('radio', { name: t('countries.AT') }).click();
  await page.getByLabel(t('listingForm.postcode')).fill('1140');
  await page.getByRole('textbox', { name: t('listingDetail.rooms') }).fill('588');
  await page.getByText(t('listingForm.severalPlaces')).waitFor();
  await pressButton(page, t('ownListings.submit'));
  await capture(page, 'errors', { height: 1500 });
  await page.getByLabel(t('listingForm.postcode')).fill('9998');
  await page.getByText(t('listingForm.unknownPostcode')).waitFor();
  await setOffline(page);
  await capture(page, 'unknown-postcode-offline');
}

export async function published({ openApp, capture, t }) {
  const page = await openForm({ openApp, t }, 'common.edit');
  await page.getByText(t('listingForm.publishedWarning')).waitFor();
  await capture(page, 'published');
  await failRequests(page, '/media');
  await pickListingPhotos(page, t, PHOTO_PATHS.slice(0, 1));
  await page.getByText(t('errors.server_error')).waitFor();
  await holdRequests(page, '/media');
  await pickListingPhotos(page, t, [...PHOTO_PATHS, ...PHOTO_PATHS, ...PHOTO_PATHS]);
  await page.getByRole('progressbar').first().waitFor();
  await scrollToHeading(page, t('listingForm.photos.title'));
  await capture(page, 'uploads');
  await pressButton(page, t('listingForm.photos.add'));
  await capture(page, 'photo-limit');
}

export async function loading({ openApp, capture, t }) {
  const beforeLoad = (page) => holdRequests(page, LISTING_ROUTE);
  await capture(await openForm({ openApp, t }, 'common.edit', { beforeLoad }), 'loading');
}

export async function error({ openApp, capture, t }) {
  const beforeLoad = (page) => failRequests(page, LISTING_ROUTE);
  const page = await openForm({ openApp, t }, 'common.edit', { beforeLoad });
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page, 'error');
}

export async function restored({ openApp, capture, t }) {
  const page = await openForm({ openApp, t });
  await capture(page, 'empty');
  await holdRequests(page, '/media');
  await pickListingPhotos(page, t, PHOTO_PATHS);
  await page.getByRole('progressbar').first().waitFor();
  await capture(page, 'uploading');
  await page.reload();
  await openTab(page, t, 'MyListings');
  await page.getByRole('button', { name: t('ownListings.unfinished') }).click();
  await page.getByText(t('listingForm.photos.interrupted', { photoCount: 4 })).waitFor();
  await capture(page, 'interrupted');
}
