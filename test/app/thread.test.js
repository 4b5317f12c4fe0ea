import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { Refusal } from '../fakeApi/responses';
import { createAccount } from '../fixtures/account';
import { createApplication, createReceivedApplication } from '../fixtures/applications';
import { createMessage, createViewing } from '../fixtures/replies';
import { renderApp, setNetworkConnected, navigateTo } from '../renderApp';
import { findButton, pressButton } from '../steps/controls';
import { waitUntilStored } from '../steps/storage';

const THREAD = { route: 'Thread', params: { applicationId: '1' } };
const SERVER_ERROR = { status: 500, code: 'server_error' };

const findInput = () => screen.findByLabelText('Message');
const getSentTexts = (api) => api.state.messages.map(({ text }) => text);

function renderSeekerThread({ application, ...state } = {}) {
  const applications = [createApplication({ status: 'invited', ...application })];
  return renderApp({ ...THREAD, state: { applications, ...state } });
}

function renderListerThread() {
  const applications = [createReceivedApplication({ status: 'invited' })];
  return renderApp({ ...THREAD, state: { applications } });
}

async function submitText(text) {
  await fireEvent.changeText(await findInput(), text);
  await pressButton('Send');
}

describe('sending', () => {
  test('shows a message before the server answers, and empties the input', async () => {
    const { api } = await renderListerThread();
    api.hold('createMessage');

    await submitText('Bis Donnerstag!');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
    expect(screen.getByText('Bis Donnerstag!')).toBeOnTheScreen();
    expect(await findInput()).toHaveDisplayValue('');
  });

  test('retries a failed message with the same client id', async () => {
    const { api } = await renderListerThread();
    const restoreHandler = api.refuse('createMessage', SERVER_ERROR);
    await submitText('Bis Donnerstag!');
    await screen.findByText('Not sent');
    restoreHandler();

    await pressButton('Try again');

    await waitFor(() => expect(getSentTexts(api)).toEqual(['Bis Donnerstag!']));
    const [firstRequest, retry] = api.getRequests('createMessage');
    expect(retry.body).toEqual(firstRequest.body);
  });

  test('shows a message once when only its response was lost', async () => {
    const { api } = await renderListerThread();
    api.replaceHandler('createMessage', (request, storeMessage) => {
      storeMessage(request);
      throw new Refusal(500, 'server_error');
    });

    await submitText('Bis Donnerstag!');

    await screen.findByText(/7 January/);
    expect(screen.getAllByText('Bis Donnerstag!')).toHaveLength(1);
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
  });

  test('deletes a failed message', async () => {
    const { api } = await renderListerThread();
    api.refuse('createMessage', SERVER_ERROR);
    await submitText('Bis Donnerstag!');

    await pressButton('Delete');

    expect(screen.queryByText('Bis Donnerstag!')).not.toBeOnTheScreen();
  });

  test('keeps a failed message and the draft over a restart', async () => {
    const { api, restartApp } = await renderListerThread();
    api.refuse('createMessage', SERVER_ERROR);
    await submitText('Bis Donnerstag!');
    await fireEvent.changeText(await findInput(), 'Noch etwas');
    await waitUntilStored('Noch etwas');

    await restartApp();
    await navigateTo(THREAD.route, THREAD.params);

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(await findInput()).toHaveDisplayValue('Noch etwas');
  });

  test('disables Send while offline', async () => {
    await renderListerThread();
    await fireEvent.changeText(await findInput(), 'Hallo');

    await setNetworkConnected(false);

    expect(await findButton('Send')).toBeDisabled();
  });

  test('refuses a text over the limit without cutting it', async () => {
    await renderListerThread();

    await fireEvent.changeText(await findInput(), 'a'.repeat(2001));

    expect(screen.getByRole('alert', { name: /2,?000/ })).toBeOnTheScreen();
    expect(await findButton('Send')).toBeDisabled();
  });

  test('has no input once the thread is closed', async () => {
    await renderSeekerThread({ application: { status: 'declined' }, messages: [createMessage()] });

    await screen.findByText('Messages cannot be sent in this conversation.');

    expect(screen.getByText('Bitte klingeln Sie im Hinterhaus.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe("a seeker's reply", () => {
  test('is shown in German before it is sent', async () => {
    const { api } = await renderSeekerThread();
    await submitText('May I bring a friend?');
    await screen.findByText('Darf ich eine Freundin mitbringen?');
    expect(getSentTexts(api)).toEqual([]);

    await pressButton('Send in German');

    await waitFor(() => expect(getSentTexts(api)).toEqual(['Darf ich eine Freundin mitbringen?']));
  });

  test('can be sent as written when the translation fails', async () => {
    const { api } = await renderSeekerThread();
    api.refuse('translateReply', { status: 503, code: 'translation_failed' });
    await submitText('May I bring a friend?');
    await screen.findByText(/cannot be translated right now/);

    await pressButton('Send as I wrote it');

    await waitFor(() => expect(getSentTexts(api)).toEqual(['May I bring a friend?']));
  });

  test('stays in the input when the preview is closed', async () => {
    await renderSeekerThread();
    await submitText('May I bring a friend?');

    await pressButton('Close');

    expect(await findInput()).toHaveDisplayValue('May I bring a friend?');
  });

  test('can be a ready one with its meaning, without a translator', async () => {
    const account = createAccount({ isTranslatorAvailable: false });
    const { api } = await renderSeekerThread({ account });
    await pressButton('Say thanks');
    await screen.findByText('Thank you.');

    await pressButton('Send this reply');

    await waitFor(() => expect(getSentTexts(api)).toEqual(['Vielen Dank.']));
  });

  test('that asks for another time also declines the viewing', async () => {
    const { api } = await renderSeekerThread({ application: { viewing: createViewing() } });
    await pressButton('Ask for another time');

    await pressButton('Send this reply');

    await waitFor(() => expect(api.state.applications[0].viewing.status).toBe('declined'));
  });
});

describe('receiving', () => {
  test('shows a new message on an event', async () => {
    const { api } = await renderSeekerThread();
    await findInput();
    api.state.messages.push(createMessage({ text: 'Passt 18 Uhr?' }));

    await api.emitEvent({ type: 'message.new', id: '1', applicationId: '1' });

    expect(await screen.findByText('Passt 18 Uhr?')).toBeOnTheScreen();
  });

  test('marks the newest displayed message as read', async () => {
    const api = createFakeApi({
      applications: [createApplication({ status: 'invited', unreadMessageCount: 2 })],
      messages: ['1', '2'].map((id) => createMessage({ id, isUnread: true })),
    });
    await renderApp({ api, route: 'Applications' });

    await pressButton('2 new messages');

    await waitFor(() => expect(api.state.applications[0].unreadMessageCount).toBe(0));
    expect(api.getRequests('markMessagesRead')[0].body).toEqual({ lastMessageId: '2' });
  });
});
