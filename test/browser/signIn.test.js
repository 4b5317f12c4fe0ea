import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createTranslator, logins, startHarness } from './support/index.js';

const t = createTranslator('en');
let harness;

before(async () => {
  harness = await startHarness();
});

after(() => harness.stop());

test('signs in with the mailed code', async () => {
  const page = await harness.openApp();
  await page.getByRole('button', { name: t('common.continue') }).click();
  await page.getByLabel(t('signIn.email')).fill(logins.newUser);
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
  const codeInput = page.getByLabel(t('signIn.code'));
  await codeInput.waitFor();

  await codeInput.fill(await harness.readSignInCode(logins.newUser));

  const searchTab = page.getByRole('tab', { name: t('tabs.Search') });
  assert.equal(await searchTab.getAttribute('aria-selected'), 'true');
});

test('returns to sign-in when the server has ended the session', async () => {
  const email = 'leaving@bleibe.example';
  const page = await harness.openApp({ email });
  await page.getByRole('tab', { name: t('tabs.Search') }).waitFor();
  await (await harness.signIn(email)).delete('/account');

  await page.reload();

  await page.waitForFunction(() => localStorage.getItem('sessionToken') === null);
  assert.equal(await page.getByRole('tab').count(), 0);
});
