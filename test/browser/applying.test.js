import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { openTab, pressButton } from './support/controls.js';
import { createTranslator, logins, startHarness } from './support/index.js';
import {
  generateLetter,
  openApplySheet,
  openFirstListing,
  searchCity,
  sendApplication,
} from './support/listingSteps.js';
import { SERVER_DIRECTORY } from './support/paths.js';

const JPEG_PATH = path.join(SERVER_DIRECTORY, 'dev/seed/photos/living_room_01.jpg');
const NOTE = 'Я працюю за десять хвилин звідси.';

const t = createTranslator('en');
let harness;

before(async () => {
  harness = await startHarness();
});

after(() => harness.stop());

async function signInByCode(page, email) {
  await pressButton(page, t('common.continue'));
  await page.getByLabel(t('signIn.email')).fill(email);
  await pressButton(page, t('signIn.sendCode'));
  const codeInput = page.getByLabel(t('signIn.code'));
  await codeInput.waitFor();
  await codeInput.fill(await harness.readSignInCode(email));
}

async function addDocument(page, step) {
  await pressButton(page, t(`profile.steps.${step}`));
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('uploads.sources.files') }).click();
  await (await fileChooser).setFiles(JPEG_PATH);
}

async function completeProfile(page) {
  await pressButton(page, t('profile.steps.name'));
  await page.getByLabel(t('profile.work.name')).fill('Test Seeker');
  await page.getByLabel(t('profile.work.occupation')).fill('Медсестра');
  await page.getByLabel(t('profile.work.income')).fill('3.300');
  await pressButton(page, t('profile.saveAndContinue'));
  await pressButton(page, t('form.increase', { label: t('profile.household.adults') }));
  await pressButton(page, t('profile.household.moveIn'));
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.save'));
  await addDocument(page, 'id_document');
  await addDocument(page, 'income_document');
  await pressButton(page, t('profile.backToListing'));
}

/** Returns the newest application of `email`, as the server stores it. */
async function getNewestApplication(email) {
  const api = await harness.signIn(email);
  const { results } = await api.get('/applications');
  return api.get(`/applications/${results[0].id}`);
}

test('a new user finds a home in Berlin, completes the profile and applies in German', async () => {
  const page = await harness.openApp();
  await signInByCode(page, logins.newUser);
  await searchCity(page, t, 'Berlin');
  await openFirstListing(page, t);
  await pressButton(page, t('apply.completeProfile'));
  await completeProfile(page);
  await openApplySheet(page, t);
  await page.getByLabel(t('letters.note')).fill(NOTE);
  await generateLetter(page, t);

  await sendApplication(page, t);
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.back'));
  await openTab(page, t, 'Applications');

  await page.getByRole('button', { name: /Berlin.*Sent/ }).waitFor();
  const application = await getNewestApplication(logins.newUser);
  assert.equal(application.status, 'sent');
  assert.equal(application.letterSource, 'ai');
  assert.match(application.letterDe, /^Sehr geehrte Damen und Herren,.*3\.300.*Test Seeker$/s);
});

test('a purchase from the used quota gives a fourth letter and a priority application', async () => {
  const page = await harness.openApp({ email: logins.seeker });
  await searchCity(page, t, 'Berlin');
  await openFirstListing(page, t);
  await openApplySheet(page, t);
  await page.getByLabel(t('letters.note')).fill(NOTE);
  for (const remainingQuota of [2, 1, 0]) {
    await pressButton(page, t('letters.write'));
    await page.getByText(t('letters.quota', { remainingQuota, monthlyQuota: 3 })).waitFor();
  }

  await pressButton(page, t('letters.write'));
  await page.getByText(t('billing.reasons.letters')).waitFor();
  await pressButton(page, t('billing.buy.monthly', { price: '€9.99' }));
  await pressButton(page, 'Complete purchase');
  await pressButton(page, t('common.continue'));
  const keptNote = await page.getByLabel(t('letters.note')).inputValue();
  const letterResponse = page.waitForResponse(
    (response) => response.url().endsWith('/letters') && response.request().method() === 'POST',
  );
  await generateLetter(page, t);
  await sendApplication(page, t);

  assert.equal(keptNote, NOTE);
  assert.equal((await letterResponse).ok(), true);
  assert.equal((await getNewestApplication(logins.seeker)).priority, true);
});
