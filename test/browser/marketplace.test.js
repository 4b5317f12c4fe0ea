import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { openTab, pressButton } from './support/controls.js';
import { createTranslator, logins, startHarness } from './support/index.js';
import { fillListingForm, pickListingPhotos } from './support/listerSteps.js';
import { openApplySheet, sendApplication } from './support/listingSteps.js';
import { SERVER_DIRECTORY } from './support/paths.js';

const PHOTO_PATH = path.join(SERVER_DIRECTORY, 'dev/seed/photos/living_room_01.jpg');
// The cents distinguish the listing from every demo listing.
const COLD_RENT = '887.13';
const WARM_RENT = '€1,097.13';
const NOTE = 'Kommen Sie gern am Freitag um 17 Uhr.';

const t = createTranslator('en');
let harness;

before(async () => {
  harness = await startHarness();
});

after(() => harness.stop());

function getListingCard(page) {
  return page.getByRole('button', { name: WARM_RENT });
}

function waitForCardStatus(page, statusKey) {
  return getListingCard(page).getByText(t(statusKey)).waitFor();
}

async function postListing(page) {
  await openTab(page, t, 'MyListings');
  await pressButton(page, t('ownListings.create'));
  await pickListingPhotos(page, t, [PHOTO_PATH]);
  await page.getByText(t('listingForm.photos.cover'), { exact: true }).waitFor();
  await fillListingForm(page, t, { coldRent: COLD_RENT });
  await pressButton(page, t('ownListings.submit'));
  await waitForCardStatus(page, 'ownListings.states.pending');
}

async function approveListing(page) {
  await openTab(page, t, 'Review');
  await getListingCard(page).click();
  await pressButton(page, t('review.approve'));
  await page.getByText(t('review.decided.approved')).waitFor();
}

async function applyToListing(page) {
  await getListingCard(page).click();
  await openApplySheet(page, t);
  await sendApplication(page, t);
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.back'));
  await openTab(page, t, 'Applications');
  await waitForCardStatus(page, 'applications.status.sent');
}

async function openNewApplicant(page) {
  await page.getByRole('button', { name: t('ownListings.applicationCount', { count: 1 }) }).click();
  await page.getByRole('button', { name: t('inbox.priority') }).click();
}

async function sendReply(page, status, note) {
  await pressButton(page, t(`inbox.reply.${status}.open`));
  await page.getByLabel(t('inbox.reply.note')).fill(note);
  await pressButton(page, t(`inbox.reply.${status}.send`));
}

test('a lister posts, a moderator approves, and a seeker sees each reply live', async () => {
  const lister = await harness.openApp({ email: 'landlord@bleibe.example' });
  await postListing(lister);
  await approveListing(await harness.openApp({ email: logins.moderator }));
  await waitForCardStatus(lister, 'ownListings.states.published');
  const seeker = await harness.openApp({ email: logins.plusSeeker });
  await applyToListing(seeker);

  // From here on the seeker's page gets no input, so each change comes from the socket.
  await openNewApplicant(lister);
  await waitForCardStatus(seeker, 'applications.status.viewed');
  await sendReply(lister, 'invited', NOTE);
  await waitForCardStatus(seeker, 'applications.status.invited');
  const isNoteVisible = await seeker.getByText(NOTE).isVisible();
  await sendReply(lister, 'accepted', '');
  await waitForCardStatus(seeker, 'applications.status.accepted');
  await lister.getByText(t('ownListings.closeTitle')).waitFor();
  await pressButton(lister, t('ownListings.close'));
  await lister.getByRole('dialog').waitFor({ state: 'hidden' });

  const seekerApi = await harness.signIn(logins.plusSeeker);
  const { results } = await seekerApi.get('/applications');
  const application = await seekerApi.get(`/applications/${results[0].id}`);
  assert.equal(isNoteVisible, true);
  assert.equal(application.isListingAvailable, false);
  assert.deepEqual(
    application.timeline.map(({ status }) => status),
    ['sent', 'viewed', 'invited', 'accepted'],
  );
});
