import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { approveListing, submitListing } from './support/apiSteps.js';
import { openTab, pickDateValue, pressButton } from './support/controls.js';
import { createTranslator, logins, startHarness } from './support/index.js';
import { openApplySheet, searchCity, sendApplication } from './support/listingSteps.js';

const LISTER_EMAIL = 'first-listing@bleibe.example';
const VIEWING_DATE = lightFormat(addDays(new Date(), 7), 'yyyy-MM-dd');
// The development translator knows these texts.
const QUESTION = {
  en: 'May I bring a friend who speaks German?',
  de: 'Darf ich eine Freundin mitbringen, die Deutsch spricht?',
};
const ANSWER = {
  en: 'Of course, you are very welcome to. See you then!',
  de: 'Natürlich, sehr gern. Bis dann!',
};

const t = createTranslator('en');
let harness;

before(async () => {
  harness = await startHarness();
});

after(() => harness.stop());

async function publishBerlinListing() {
  const lister = await harness.signIn(LISTER_EMAIL);
  const listing = await submitListing(lister, { availableFrom: VIEWING_DATE });
  await approveListing(await harness.signIn(logins.moderator), listing);
}

async function applyFromAlert(page) {
  await page.getByRole('button', { name: /^Notifications, new/ }).click();
  await page.getByRole('button', { name: /A new home matches your search.*1,090/ }).click();
  await openApplySheet(page, t);
  await sendApplication(page, t);
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
}

async function inviteOnlyApplicant(page) {
  await openTab(page, t, 'MyListings');
  await page.getByRole('button', { name: t('ownListings.applicationCount', { count: 1 }) }).click();
  await page.getByRole('button', { name: t('inbox.status.sent') }).click();
  await pressButton(page, t('inbox.reply.invited.open'));
  await pickDateValue(page, t, { label: t('viewings.optionalDate'), value: VIEWING_DATE });
  await pickDateValue(page, t, { label: t('viewings.time'), value: '18:15' });
  await pressButton(page, t('inbox.reply.invited.send'));
}

async function submitMessage(page, text) {
  await page.getByRole('textbox', { name: t('threads.message'), exact: true }).fill(text);
  await pressButton(page, t('threads.send'));
}

function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

test('an alert leads to an application, a confirmed viewing and messages', async () => {
  const seekerPage = await harness.openApp({ email: logins.plusSeeker });
  await searchCity(seekerPage, t, 'Berlin');
  await pressButton(seekerPage, t('alerts.save'));
  await waitForText(seekerPage, t('alerts.saved'));

  await publishBerlinListing();
  await waitForText(seekerPage, t('notifications.titles.listing_match'));
  await applyFromAlert(seekerPage);
  await openTab(seekerPage, t, 'Applications');

  const listerPage = await harness.openApp({ email: LISTER_EMAIL });
  await inviteOnlyApplicant(listerPage);
  await seekerPage.getByText(/18:15/).waitFor();
  await seekerPage
    .getByRole('button', { name: t('viewings.confirm') })
    .first()
    .click();
  await waitForText(listerPage, t('viewings.states.confirmed'));

  await pressButton(listerPage, t('threads.unreadCount', { count: 1 }));
  await seekerPage.getByRole('button', { name: /1,090.*Invited/ }).click();
  await pressButton(seekerPage, t('threads.title'));
  await submitMessage(seekerPage, QUESTION.en);
  await waitForText(seekerPage, QUESTION.de);
  await pressButton(seekerPage, t('threads.sendGerman'));
  await waitForText(listerPage, QUESTION.de);
  await submitMessage(listerPage, ANSWER.de);
  await waitForText(seekerPage, ANSWER.de);
  // The list is inverted, so the newest message comes first.
  await seekerPage
    .getByRole('button', { name: t('translations.show') })
    .first()
    .click();
  await waitForText(seekerPage, ANSWER.en);

  const seeker = await harness.signIn(logins.plusSeeker);
  const [{ id, viewing }] = (await seeker.get('/applications')).results;
  const { results: messages } = await seeker.get(`/applications/${id}/messages`);
  assert.equal(viewing.status, 'confirmed');
  assert.ok(viewing.startsAt.startsWith(`${VIEWING_DATE}T18:15`));
  assert.deepEqual(
    messages.map(({ kind, text }) => text ?? kind),
    [ANSWER.de, QUESTION.de, 'viewing_confirmed', 'viewing_proposed'],
  );
});
