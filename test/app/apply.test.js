import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { createAccount } from '../fixtures/account';
import { GENERATED_LETTER, STANDARD_LETTER } from '../fixtures/letters';
import { navigateTo, setNetworkConnected } from '../renderApp';
import {
  editLetter,
  generateLetter,
  openApplySheet,
  openListing,
  sendApplication,
} from '../steps/apply';
import { pressButton } from '../steps/controls';

const NOTE_LABEL = 'Your note, in any language';
const OWN_LETTER = 'Guten Tag,\n\nmein eigenes Anschreiben.';

const getSentBody = (api) => api.getRequests('createApplication').at(-1).body;
const typeNote = (text) => fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), text);

async function closeSheet() {
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull());
}

describe('sending', () => {
  test('loads the standard letter before the sheet opens', async () => {
    const { api } = await openListing();

    await waitFor(() => expect(api.getRequests('getStandardLetter')).toHaveLength(1));
  });

  test('sends the standard letter and every document but the ID with one tap', async () => {
    const { api } = await openApplySheet();

    await sendApplication();

    expect(getSentBody(api)).toEqual({
      listingId: '1',
      letterDe: STANDARD_LETTER.letterDe,
      letterSource: 'manual',
      sharedDocIds: ['2'],
    });
  });

  test('sends the documents that are switched on', async () => {
    const { api } = await openApplySheet();
    await pressButton(/Documents shared: 1 of 2/);

    await fireEvent.press(screen.getByRole('switch', { name: 'ID' }));
    await fireEvent.press(screen.getByRole('switch', { name: 'Proof of income' }));
    await sendApplication();

    expect(getSentBody(api).sharedDocIds).toEqual(['1']);
  });

  test('shows the street afterwards', async () => {
    await openApplySheet();

    await sendApplication();
    await pressButton('Done');

    expect(await screen.findByText('Weserstraße 12, 12045 Berlin')).toBeOnTheScreen();
  });

  test('keeps the letter after a failure, and sends it on the next tap', async () => {
    const { api } = await openApplySheet();
    await editLetter(OWN_LETTER);
    const restoreHandler = api.refuse('createApplication', { status: 500, code: 'server_error' });
    await pressButton('Send application');
    await screen.findByText(/went wrong on our side/);
    restoreHandler();

    await sendApplication();

    expect(getSentBody(api).letterDe).toBe(OWN_LETTER);
  });

  test('opens again for a failure that arrives after it was closed', async () => {
    const { api } = await openApplySheet();
    api.refuse('createApplication', { status: 500, code: 'server_error' });
    const releaseReply = api.hold('createApplication');
    await pressButton('Send application');
    await closeSheet();

    await releaseReply();

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  });

  test('says when the listing has closed in the meantime', async () => {
    const { api } = await openApplySheet();
    api.refuse('createApplication', { status: 409, code: 'listing_unavailable' });

    await pressButton('Send application');

    expect(await screen.findByText('This listing is no longer available.')).toBeOnTheScreen();
  });

  test.each([
    ['blank', ' \n', 'An application needs a letter.'],
    ['too long', 'a'.repeat(5001), 'Too long. The character limit is 5000.'],
  ])('refuses a letter that is %s', async (description, text, expectedMessage) => {
    await openApplySheet();

    await editLetter(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send application' })).toBeDisabled();
  });

  test('disables Send when the connection drops', async () => {
    await openApplySheet();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Send application' })).toBeDisabled();
  });

  test('accepts a letter by hand when the standard letter cannot be loaded', async () => {
    const api = createFakeApi();
    api.refuse('getStandardLetter', { status: 403, code: 'forbidden' });
    await openApplySheet({ api });

    await editLetter(OWN_LETTER);
    await sendApplication();

    expect(getSentBody(api).letterDe).toBe(OWN_LETTER);
  });
});

describe('writing in German', () => {
  test('passes the note to the writer', async () => {
    const { api } = await openApplySheet();
    await typeNote('Я працюю поруч. ');

    await generateLetter();

    expect(api.getRequests('createLetter')[0].body).toEqual({
      listingId: '1',
      seekerNote: 'Я працюю поруч.',
    });
  });

  test('counts the quota down', async () => {
    await openApplySheet();

    await generateLetter();

    expect(await screen.findByText('2 of 3 left')).toBeOnTheScreen();
  });

  test("restores the user's own letter on Undo", async () => {
    await openApplySheet();
    await editLetter(OWN_LETTER);
    await generateLetter();

    await pressButton('Undo');

    expect(screen.getByText(OWN_LETTER)).toBeOnTheScreen();
  });

  test('keeps the note and the letter after a failure', async () => {
    const { api } = await openApplySheet();
    await typeNote('I work nearby.');
    await editLetter(OWN_LETTER);
    api.refuse('createLetter', { status: 503, code: 'letter_failed' });

    await pressButton('Write in German');
    await screen.findByText(/This attempt was not counted/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('I work nearby.');
    expect(await screen.findByText(OWN_LETTER)).toBeOnTheScreen();
  });

  test('refuses a note over the limit', async () => {
    await openApplySheet();

    await typeNote('a'.repeat(601));

    expect(screen.getByText('Too long. The character limit is 600.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write in German' })).toBeDisabled();
  });

  test('still offers the standard letter without a writer', async () => {
    await openApplySheet({ state: { account: createAccount({ isLetterWriterAvailable: false }) } });

    expect(screen.getByText(/The AI writer is unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send application' })).toBeEnabled();
  });
});

describe('a note', () => {
  test('that is not in the letter is named on the send button', async () => {
    await openApplySheet();

    await typeNote('I work nearby.');

    expect(screen.getByRole('button', { name: 'Send without my note' })).toBeEnabled();
  });

  test('counts as used once a letter is written from it', async () => {
    await openApplySheet();
    await typeNote('I work nearby. ');

    await generateLetter();

    expect(screen.queryByText('Your note is not in the letter yet.')).toBeNull();
  });

  test('counts as unused again after Undo', async () => {
    await openApplySheet();
    await typeNote('I work nearby.');
    await generateLetter();

    await pressButton('Undo');

    expect(screen.getByText('Your note is not in the letter yet.')).toBeOnTheScreen();
  });
});

describe('translation', () => {
  test('is current for an unedited letter', async () => {
    await openApplySheet();

    await generateLetter();

    expect(screen.getByText(GENERATED_LETTER.letterTranslation)).toBeOnTheScreen();
    expect(screen.queryByText(/translation is outdated/)).toBeNull();
  });

  test('is marked as outdated after an edit', async () => {
    await openApplySheet();

    await editLetter(OWN_LETTER);

    expect(screen.getByText(/translation is outdated/)).toBeOnTheScreen();
  });

  test('is absent for a German user', async () => {
    await openListing({ language: 'de' });

    await pressButton('Bewerben');
    await screen.findByText(STANDARD_LETTER.letterDe);

    expect(screen.queryByText(STANDARD_LETTER.letterTranslation)).toBeNull();
  });
});

describe('draft', () => {
  test('survives a restart', async () => {
    const { restartApp } = await openApplySheet();
    await typeNote('I work nearby.');
    await editLetter(OWN_LETTER);
    await closeSheet();

    await restartApp();
    await navigateTo('ListingDetail', { listingId: '1' });
    await pressButton('Apply');

    expect(await screen.findByText(OWN_LETTER)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('I work nearby.');
  });

  test('receives a letter that arrives after the sheet was closed', async () => {
    const { api } = await openApplySheet();
    const releaseReply = api.hold('createLetter');
    await pressButton('Write in German');
    await closeSheet();

    await releaseReply();
    await pressButton('Apply');

    expect(await screen.findByText(GENERATED_LETTER.letterDe)).toBeOnTheScreen();
  });
});
