/** @jest-environment ./test/journeys/environment.mjs */
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import logins from '../../dev/logins.json';
import { toIsoDate } from '../../src/utils/dates';
import { sendApplication } from '../steps/apply';
import { fillField, findButton, pickDateValue, pressButton, pressTab } from '../steps/controls';
import { fillListingForm } from '../steps/lister';
import { realServer, renderRealApp } from './realApp';

const NEXT_WEEK = toIsoDate(addDays(new Date(), 7));

async function signInByCode(email) {
  await pressButton('Continue');
  await fillField('Email address', email);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', await realServer.readSignInCode(email));
}

async function searchBerlin() {
  await pressButton(/Choose a city/);
  await fillField('City name', 'Berlin');
  await pressButton(/^\W*Berlin\W*Germany/);
  await waitFor(() => expect(screen.queryByLabelText('City name')).toBeNull());
}

async function addDocument(stepName) {
  await pressButton(stepName);
  await pressButton(/Choose a file/);
}

async function completeProfile() {
  await pressButton('Add your name');
  await fillField('Full name', 'Test Seeker');
  await fillField('Occupation', 'Медсестра');
  await fillField('Monthly net income', '3.300');
  await pressButton('Save and continue');
  await pressButton('Adults, including you: one more');
  await pickDateValue('Earliest move-in date', NEXT_WEEK);
  await pressButton('Save');
  await addDocument('Add your ID');
  await addDocument('Add proof of income');
  await pressButton('Back to the listing');
}

function submitListing(lister, { coldRent }) {
  return realServer.submitListing(lister, { coldRent, availableFrom: NEXT_WEEK });
}

async function approveListing(listing) {
  await realServer.approveListing(await realServer.signIn(logins.moderator), listing);
}

async function applyToListing(seeker, listingId) {
  const { id } = await seeker.post('/applications', {
    listingId,
    letterDe: 'Guten Tag, ich möchte die Wohnung gern besichtigen.',
    letterSource: 'manual',
    sharedDocIds: [],
  });
  return id;
}

test('a new seeker signs in, applies in German, and sees the invitation arrive', async () => {
  const lister = await realServer.signIn('journey-1@bleibe.example');
  const listing = await submitListing(lister, { coldRent: 887.13 });
  await approveListing(listing);
  await renderRealApp();
  await signInByCode(logins.newUser);
  await searchBerlin();
  await pressButton(/€1,097\.13/);
  await pressButton('Complete profile to apply');
  await completeProfile();
  await pressButton('Apply');
  await fillField('Your note, in any language', 'Я працюю за десять хвилин звідси.');
  await pressButton('Write in German');
  await screen.findByText(/2 of 3/);
  await sendApplication();
  await pressButton('Done');
  await pressButton('Back');
  await pressTab(/^Applications/);
  await findButton(/€1,097\.13.*Sent/);

  const [{ id }] = (await lister.get(`/listings/${listing.id}/applications`)).results;
  const application = await lister.patch(`/applications/${id}`, {
    status: 'invited',
    listerNote: 'Bis Freitag!',
  });

  expect(await findButton(/€1,097\.13.*Invited/)).toBeOnTheScreen();
  expect(application.letterDe).toMatch(/^Sehr geehrte Damen und Herren,.*3\.300.*Test Seeker$/s);
});

test('a lister posts, sees the approval and an application arrive, invites and accepts', async () => {
  const lister = await renderRealApp('journey-2@bleibe.example');
  await pressTab('My Listings');
  await pressButton('Post a listing');
  await fillListingForm({ availableFrom: NEXT_WEEK });
  await pressButton('Submit for review');
  await findButton(/In review/);
  const [{ id }] = (await lister.get('/account/listings')).results;
  const listing = await lister.get(`/listings/${id}`);
  await approveListing(listing);
  await findButton(/Published/);
  const seeker = await realServer.signIn(logins.plusSeeker);
  const applicationId = await applyToListing(seeker, listing.id);

  await pressButton(/1 application/);
  await pressButton(/Priority/);
  await pressButton('Invite to viewing');
  await pickDateValue('Viewing date (optional)', NEXT_WEEK);
  await pickDateValue('Time', '18:15');
  await pressButton('Send invitation');
  await screen.findByText('Not confirmed yet');
  await pressButton('Accept');
  await pressButton('Yes, accept');
  await screen.findByText('Close this listing?');

  const { timeline } = await seeker.get(`/applications/${applicationId}`);
  expect(timeline.map(({ status }) => status)).toEqual(['sent', 'viewed', 'invited', 'accepted']);
});

test('a moderator approves one listing and rejects another with a reason', async () => {
  const lister = await realServer.signIn('journey-3@bleibe.example');
  await submitListing(lister, { coldRent: 901.11 });
  await submitListing(lister, { coldRent: 902.22 });
  await renderRealApp(logins.moderator);
  await pressTab(/^Review/);

  await pressButton(/€1,111\.11/);
  await pressButton('Approve');
  await screen.findByText('Approved. The listing is now published.');
  await pressButton(/€1,112\.22/);
  await pressButton('Reject');
  await pressButton('Photos');
  await pressButton('Reject listing');
  await screen.findByText('Rejected. The lister gets your reason.');

  const { results } = await lister.get('/account/listings');
  expect(results).toMatchObject([
    { state: 'rejected', rejectReason: 'The photos do not show the home that is described.' },
    { state: 'published' },
  ]);
});
