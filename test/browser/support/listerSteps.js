import path from 'node:path';

import { pressButton } from './controls.js';
import { SERVER_DIRECTORY } from './paths.js';

export async function pickListingPhotos(page, t, filePaths) {
  await pressButton(page, t('listingForm.photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('uploads.sources.photos'));
  await (await fileChooser).setFiles(filePaths);
}

/** Fills in every required field but the photos, for a 58 m² flat in Berlin. */
export async function fillListingForm(page, t, { coldRent = '880' } = {}) {
  const fillField = (key, text) =>
    page.getByRole('textbox', { name: t(key), exact: true }).fill(text);
  await fillField('listingForm.postcode', '10437');
  await fillField('listingForm.street', 'Gaudystraße 12');
  await fillField('listingDetail.area', '58');
  await fillField('listingDetail.rooms', '2');
  await fillField('listingDetail.coldRent', coldRent);
  await fillField('listingDetail.utilities', '210');
  await pressButton(page, t('listingForm.threeColdRents'));
  await pressButton(page, t('listingDetail.availableFrom'));
  await pressButton(page, t('common.done'));
  await page.getByRole('radio', { name: t('common.yes'), exact: true }).click();
}

export function getSamplePhotoPaths(...names) {
  return names.map((name) => path.join(SERVER_DIRECTORY, `dev/seed/photos/${name}.jpg`));
}
