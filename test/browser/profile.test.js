import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { openTab, pressButton } from './support/controls.js';
import { createTranslator, logins, setOffline, startHarness } from './support/index.js';

const t = createTranslator('en');
let harness;

before(async () => {
  harness = await startHarness();
});

after(() => harness.stop());

async function openProfile(email) {
  const page = await harness.openApp({ email });
  await openTab(page, t, 'Profile');
  return page;
}

test('sends an edit made offline once the network returns', async () => {
  const page = await openProfile(logins.plusSeeker);
  await pressButton(page, t('profile.work.title'), { exact: false });
  await setOffline(page);
  await page.getByLabel(t('profile.work.income')).fill('4.200,50');
  await pressButton(page, t('common.save'));
  await page.getByText(t('profile.pending')).waitFor();

  await setOffline(page, false);
  await page.getByText(t('profile.ready')).waitFor();

  const api = await harness.signIn(logins.plusSeeker);
  assert.equal((await api.get('/profile')).netIncomeMonthly, 4200.5);
});

test('downloads a private JPEG to view it', async () => {
  const page = await openProfile(logins.seeker);
  await pressButton(page, /JPEG/);

  await pressButton(page, /JPEG/);

  const image = page.getByRole('dialog').locator('img[src^="blob:"]');
  assert.ok(await image.evaluate((element) => element.decode().then(() => element.naturalWidth)));
});

test('deletes the account', async () => {
  const email = 'deleted@bleibe.example';
  const api = await harness.signIn(email);
  const page = await openProfile(email);

  await pressButton(page, t('settings.deleteAccount'), { exact: false });
  await pressButton(page, t('settings.deleteConfirm'));
  await page.getByText(t('settings.accountDeleted')).waitFor();

  await assert.rejects(api.get('/account'), /status 401/);
});
