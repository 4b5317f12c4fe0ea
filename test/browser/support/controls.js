/** Taps the last button named `name`, which is the one in the topmost sheet or dialog. */
export function pressButton(page, name, { exact = true } = {}) {
  return page.getByRole('button', { name, exact }).last().click();
}

export function openTab(page, t, routeName) {
  return page.getByRole('tab', { name: t(`tabs.${routeName}`) }).click();
}

/** Sets the date or time field named `label` to `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateValue(page, t, { label, value }) {
  await pressButton(page, label);
  await page.getByTestId('date-picker').fill(value);
  await pressButton(page, t('common.done'));
}
