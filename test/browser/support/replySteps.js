import { pressButton } from './listingSteps.js';

/** Sets the date or time field named `label` to `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateValue(page, t, { label, value }) {
  await pressButton(page, label);
  await page.getByTestId('date-picker').fill(value);
  await pressButton(page, t('common.done'));
}
