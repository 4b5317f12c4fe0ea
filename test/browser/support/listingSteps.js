import { pressButton } from './controls.js';

export function openFirstListing(page, t) {
  return page
    .getByRole('button', { name: t('listings.warm') })
    .first()
    .click();
}

export async function openApplySheet(page, t) {
  await pressButton(page, t('apply.title'));
  await page.getByText(t('letters.germanHeading')).waitFor();
}

export async function generateLetter(page, t) {
  await pressButton(page, t('letters.write'));
  await page.getByText(t('letters.generated')).waitFor();
}

export async function sendApplication(page, t) {
  await pressButton(page, t('apply.send'));
  await page.getByText(t('apply.sent'), { exact: true }).waitFor();
}

export async function searchCity(page, t, cityName) {
  await page.getByRole('button', { name: t('cities.choose') }).click();
  await page.getByLabel(t('cities.searchField')).fill(cityName);
  const resultsResponse = page.waitForResponse(/\/listings\?.*cityId=/);
  await page.getByRole('dialog').getByText(cityName, { exact: true }).first().click();
  await resultsResponse;
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
