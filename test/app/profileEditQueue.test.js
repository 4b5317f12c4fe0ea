import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../fixtures/account';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { fillField, pressButton } from '../steps/controls';
import { saveWorkField, signIn, signOut } from '../steps/profile';
import { readDeviceStorage, waitUntilStored } from '../steps/storage';

const PENDING_ROW_TEXT = 'Midwife · €3,300 net · Waiting to be sent';
const SERVER_FAILURE = { status: 500, code: 'server_error' };
const NAME_REFUSAL = {
  status: 400,
  code: 'invalid_input',
  fieldErrors: { displayName: { code: 'name_not_latin' } },
};

async function editOffline(label = 'Occupation', text = 'Midwife') {
  const app = await renderApp({ isSignedIn: false });
  await signIn();
  await navigateTo('Profile');
  await screen.findByText('You are ready to apply.');
  await setNetworkConnected(false);
  await saveWorkField(label, text);
  await screen.findByText(/Waiting to be sent/);
  return app;
}

/** Returns the array that collects the operation ids of later requests, in their order. */
function recordOperations(api, operationIds) {
  const calledIds = [];
  for (const operationId of operationIds) {
    api.replaceHandler(operationId, (request, originalHandler) => {
      calledIds.push(operationId);
      return originalHandler(request);
    });
  }
  return calledIds;
}

async function applyToListing() {
  await navigateTo('ListingDetail', { listingId: '1' });
  await pressButton('Apply');
  await pressButton('Send application');
}

describe('an edit made offline', () => {
  test('still shows as pending after a restart', async () => {
    const { restartApp } = await editOffline();
    await waitUntilStored('section');
    await waitUntilStored('completeness');

    await restartApp();
    await navigateTo('Profile');

    expect(await screen.findByText(PENDING_ROW_TEXT)).toBeVisible();
  });

  test('is sent when the network returns', async () => {
    const { api } = await editOffline();

    await setNetworkConnected(true);

    expect(await screen.findByText('Midwife · €3,300 net')).toBeVisible();
    expect(api.state.profile.occupation).toBe('Midwife');
  });

  test('is sent once, in order, with the last value of each form', async () => {
    const { api } = await editOffline();
    await navigateTo('ProfileHousehold');
    await fillField('About you (optional)', 'Quiet tenant');
    await pressButton('Save');
    await saveWorkField('Occupation', 'Doctor');

    await setNetworkConnected(true);
    await screen.findByText('You are ready to apply.');

    expect(api.getRequests('updateProfile').map(({ body }) => body)).toMatchObject([
      { bio: 'Quiet tenant' },
      { occupation: 'Doctor' },
    ]);
  });
});

describe('an edit that the server failed to store', () => {
  async function editWithServerFailure() {
    const { api } = await renderApp({ route: 'Profile' });
    const restoreHandler = api.refuse('updateProfile', SERVER_FAILURE);
    await saveWorkField('Occupation', 'Midwife');
    await screen.findByText(PENDING_ROW_TEXT);
    return { api, restoreHandler };
  }

  test('is sent before an application', async () => {
    const { api, restoreHandler } = await editWithServerFailure();
    restoreHandler();
    const calledIds = recordOperations(api, ['updateProfile', 'createApplication']);

    await applyToListing();
    await screen.findByText('Application sent');

    expect(calledIds).toEqual(['updateProfile', 'createApplication']);
  });

  test('holds back an application while it keeps failing', async () => {
    const { api } = await editWithServerFailure();

    await applyToListing();

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(api.getRequests('createApplication')).toEqual([]);
  });
});

describe('a queued edit that the server refuses', () => {
  async function queueRefusedName() {
    const { api } = await editOffline('Full name', 'Олена');
    const restoreHandler = api.refuse('updateAccount', NAME_REFUSAL);
    await setNetworkConnected(true);
    await screen.findByText('Your change was not accepted');
    return { api, restoreHandler };
  }

  test('opens in its form with the typed value and the cause', async () => {
    await queueRefusedName();

    await pressButton('Correct');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Олена');
    expect(screen.getByText(/Write your name in Latin letters/)).toBeVisible();
  });

  test('is replaced by its correction', async () => {
    const { api, restoreHandler } = await queueRefusedName();
    restoreHandler();

    await saveWorkField('Full name', 'Olena');

    expect(await screen.findByText('You are ready to apply.')).toBeVisible();
    expect(api.state.account.displayName).toBe('Olena');
  });

  test('can be discarded', async () => {
    await queueRefusedName();

    await pressButton('Discard change');

    expect(await screen.findByText('Test Seeker')).toBeVisible();
  });

  test('holds back an application', async () => {
    const { api } = await queueRefusedName();

    await applyToListing();

    expect(await screen.findByText(/Correct or discard it in your profile/)).toBeOnTheScreen();
    expect(api.getRequests('createApplication')).toEqual([]);
  });
});

describe('sign-out', () => {
  test('warns of an unsent edit', async () => {
    await editOffline();

    await pressButton(/Sign out/);

    expect(await screen.findByText(/They will be lost/)).toBeOnTheScreen();
  });

  test('works offline and deletes the queue', async () => {
    await editOffline();
    await waitUntilStored('Midwife');

    await signOut();

    await waitFor(() => expect(readDeviceStorage()).not.toContain('Midwife'));
  });
});

describe('after a 401', () => {
  async function expireSessionWithEditAndDraft() {
    const { api } = await editOffline();
    await navigateTo('ProfileHousehold');
    await fillField('About you (optional)', 'Quiet tenant');
    const restoreHandler = api.refuse('updateAccount', { status: 401, code: 'unauthenticated' });
    await setNetworkConnected(true);
    await screen.findByText('Your session has ended. Please sign in again.');
    restoreHandler();
    return api;
  }

  test('the same user keeps the queue and drafts', async () => {
    const api = await expireSessionWithEditAndDraft();

    await signIn();
    await navigateTo('ProfileHousehold');

    expect(await screen.findByLabelText('About you (optional)')).toHaveDisplayValue('Quiet tenant');
    await waitFor(() => expect(api.state.profile.occupation).toBe('Midwife'));
  });

  test('another user gets neither', async () => {
    const api = await expireSessionWithEditAndDraft();
    api.state.account = createAccount({ id: '2' });

    await signIn();
    await navigateTo('ProfileHousehold');

    expect(await screen.findByLabelText('About you (optional)')).toHaveDisplayValue('');
    expect(api.getRequests('updateProfile')).toEqual([]);
  });
});
