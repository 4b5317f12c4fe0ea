import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createAccount, SESSION_TOKEN } from '../fixtures/account';
import { createApplication, createReceivedApplication } from '../fixtures/applications';
import { createOwnListing } from '../fixtures/ownListings';
import { createMessage } from '../fixtures/replies';
import { createBlock } from '../fixtures/safety';
import { renderApp, setNetworkConnected } from '../renderApp';
import { chooseOption, fillField, pressButton } from '../steps/controls';

const COMMENT_LABEL = 'What happened? (any language)';
const THANKS = 'Thank you. We will tell you the outcome.';

const getReports = (api) => api.getRequests('createReport').map(({ body }) => body);

async function openListingReport() {
  const app = await renderApp({ route: 'ListingDetail', params: { listingId: '1' } });
  await pressButton('Report this listing');
  return app;
}

async function sendScamReport() {
  await chooseOption(/Scam or request for money/);
  await pressButton('Send report');
}

function renderApplication(route, application, state) {
  const params = { applicationId: '1' };
  return renderApp({ route, params, state: { applications: [application], ...state } });
}

function renderThread(message) {
  const application = createApplication({ status: 'invited' });
  return renderApplication('Thread', application, { messages: [message] });
}

describe('reporting', () => {
  test('sends the reason and the comment about a listing', async () => {
    const { api } = await openListingReport();

    await fillField(COMMENT_LABEL, 'Он просит деньги.');
    await sendScamReport();

    await screen.findByText(THANKS);
    expect(getReports(api)).toEqual([
      { subjectType: 'listing', subjectId: '1', reason: 'scam', comment: 'Он просит деньги.' },
    ]);
  });

  test('requires a reason', async () => {
    const { api } = await openListingReport();

    await pressButton('Send report');

    expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
    expect(getReports(api)).toEqual([]);
  });

  test('shows a refusal, and keeps the comment when the sheet is reopened', async () => {
    const { api } = await openListingReport();
    api.refuse('createReport', { status: 429, code: 'throttled' });
    await fillField(COMMENT_LABEL, 'He wants money.');
    await sendScamReport();
    await screen.findByText(/Too many attempts/);

    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText(COMMENT_LABEL)).toBeNull());
    await pressButton('Report this listing');

    expect(await screen.findByDisplayValue('He wants money.')).toBeOnTheScreen();
  });

  test('disables sending while offline', async () => {
    await openListingReport();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('offers no report on an own listing', async () => {
    const state = { listings: [createOwnListing()] };
    await renderApp({ route: 'ListingDetail', params: { listingId: '1' }, state });
    await screen.findByText('Helle Altbauwohnung mit Balkon.');

    expect(screen.queryByRole('button', { name: 'Report this listing' })).toBeNull();
  });

  test('reports a message from its thread', async () => {
    const { api } = await renderThread(createMessage({ id: '7' }));

    await pressButton('Report this message');
    await sendScamReport();

    await screen.findByText(THANKS);
    expect(getReports(api)).toMatchObject([{ subjectType: 'message', subjectId: '7' }]);
  });

  test('reports an applicant from the application', async () => {
    const { api } = await renderApplication('Applicant', createReceivedApplication());

    await pressButton('Report or block');
    await pressButton(/Report this person/);
    await sendScamReport();

    await screen.findByText(THANKS);
    expect(getReports(api)).toMatchObject([{ subjectType: 'application', subjectId: '1' }]);
  });
});

describe('blocking', () => {
  test('blocks the other party of a thread after a confirmation', async () => {
    await renderThread(createMessage());

    await pressButton('Report or block');
    await pressButton(/Block this person/);
    await pressButton('Block');

    expect(await screen.findByText('You have blocked this person.')).toBeOnTheScreen();
  });

  test('unblocks a person from the list in Profile', async () => {
    await renderApp({ route: 'Profile', state: { blocks: [createBlock()] } });

    await pressButton(/Blocked people/);
    await pressButton('Unblock Test Applicant');

    expect(await screen.findByText(/You have not blocked anyone/)).toBeOnTheScreen();
  });

  test('offers nothing for an applicant who has deleted their account', async () => {
    const application = createReceivedApplication({ status: 'viewed', applicant: null });
    await renderApplication('Applicant', application);
    await screen.findByRole('button', { name: 'Decline' });

    expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
  });
});

describe('warnings', () => {
  test('explains the payment signals of a message', async () => {
    await renderThread(createMessage({ warnings: ['keys_by_post'] }));

    expect(await screen.findByText(/Offers to send the keys by post/)).toBeOnTheScreen();
  });

  test('explains the payment signals of a note', async () => {
    await renderApplication('ApplicationDetail', createApplication({ noteWarnings: ['iban'] }));

    expect(await screen.findByText(/Contains a bank account number/)).toBeOnTheScreen();
  });

  test('warns an applicant of a takedown', async () => {
    const application = createApplication({ status: 'declined', isListingTakenDown: true });
    await renderApplication('ApplicationDetail', application);

    expect(await screen.findByText('A moderator removed this listing')).toBeOnTheScreen();
  });

  test('shows the reason of a suspension as soon as it is imposed', async () => {
    const { api } = await renderApp({ route: 'Profile' });
    await screen.findByText('Test Seeker');

    api.state.account = createAccount({ suspensionReason: 'Vorkasse verlangt.' });
    await api.emitEvent({ type: 'account.suspended' });

    expect(await screen.findByText('Vorkasse verlangt.')).toBeOnTheScreen();
  });
});

describe('data and operator links', () => {
  test('hands the export to the system', async () => {
    const { services } = await renderApp({ route: 'Profile' });

    await pressButton(/Export my data/);

    await waitFor(() =>
      expect(services.files.openRemoteFile).toHaveBeenCalledWith({
        url: `${services.apiUrl}/account/export`,
        token: SESSION_TOKEN,
        fileName: 'bleibe-export.zip',
        mimeType: 'application/zip',
      }),
    );
  });

  test('says so when the export fails', async () => {
    const { services } = await renderApp({ route: 'Profile' });
    services.files.openRemoteFile.mockRejectedValueOnce(new Error('Status 429'));

    await pressButton(/Export my data/);

    expect(await screen.findByText(/The export did not work/)).toBeOnTheScreen();
  });

  test('has a row only for a configured link, and opens it', async () => {
    const termsUrl = 'https://example.test/terms';
    const operatorLinks = { contactUrl: null, termsUrl, privacyUrl: null };
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderApp({ route: 'Profile', state: { operatorLinks } });

    await pressButton(/Terms of use/);

    expect(openUrl).toHaveBeenCalledWith(termsUrl);
    expect(screen.queryByRole('button', { name: /Contact us|Privacy policy/ })).toBeNull();
  });
});
