import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { applyStatus, createApplication } from '../fixtures/applications';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { findButton, pressButton, waitUntilHidden } from '../steps/controls';

function renderList(...applications) {
  return renderApp({ route: 'Applications', state: { applications } });
}

function renderDetail(overrides) {
  return renderApp({
    route: 'ApplicationDetail',
    params: { applicationId: '1' },
    state: { applications: [createApplication(overrides)] },
  });
}

describe('the Applications tab', () => {
  test('leads to the search while it is empty', async () => {
    await renderList();

    await pressButton('Find a home');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  test('filters from the loaded list before the server answers', async () => {
    const { api } = await renderList(
      createApplication({ id: '1', status: 'declined' }),
      createApplication({ id: '2', status: 'invited' }),
    );
    const invitedTab = await screen.findByRole('tab', { name: 'Invited 1' });
    api.hold('listApplications');

    await fireEvent.press(invitedTab);

    expect(await findButton(/Invited to a viewing/)).toBeOnTheScreen();
    expect(screen.queryByText('Declined')).not.toBeOnTheScreen();
  });

  test('loads again after a failure', async () => {
    const api = createFakeApi({ applications: [createApplication()] });
    const restoreHandler = api.refuse('listApplications', { status: 400, code: 'invalid_cursor' });
    await renderApp({ api, route: 'Applications' });
    const retryButton = await findButton('Try again');
    restoreHandler();

    await fireEvent.press(retryButton);

    expect(await findButton(/Sent/)).toBeOnTheScreen();
  });

  test('shows an invitation and its badge on an event, without a refresh', async () => {
    const { api } = await renderList(createApplication());
    await findButton(/Sent/);
    const [application] = api.state.applications;
    applyStatus(application, { status: 'invited', listerNote: 'Bitte bei Weber klingeln.' });
    application.hasUnseenStatusChange = true;

    await api.emitEvent({ type: 'application.status', id: '1', status: 'invited' });

    expect(await findButton(/Invited to a viewing.*New/)).toBeOnTheScreen();
    expect(screen.getByText('Bitte bei Weber klingeln.')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Applications, new: 1' })).toBeOnTheScreen();
  });

  test('clears the mark and the badge of a change that was opened', async () => {
    const { api } = await renderList(
      createApplication({ status: 'invited', hasUnseenStatusChange: true }),
    );

    await pressButton(/Invited to a viewing.*New/);
    await waitFor(() => expect(api.getRequests('markApplicationSeen')).toHaveLength(1));
    await navigateTo('Applications');

    expect(await screen.findByRole('tab', { name: 'Applications' })).toBeOnTheScreen();
    expect(screen.queryByText('New')).not.toBeOnTheScreen();
  });
});

describe('an application', () => {
  test('opens with the street and the note before the server answers', async () => {
    const { api } = await renderList(
      createApplication({ status: 'invited', listerNote: 'Bis Freitag!' }),
    );
    api.hold('getApplication');

    await pressButton(/Invited to a viewing/);

    expect(await screen.findByText('Weserstraße 12, 12047 Berlin')).toBeOnTheScreen();
    expect(screen.getByText('Bis Freitag!')).toBeOnTheScreen();
  });

  test('shows the letter that was sent', async () => {
    await renderDetail({ letterDe: 'Sehr geehrte Frau Weber, ich bewerbe mich.' });

    expect(await screen.findByText('Sehr geehrte Frau Weber, ich bewerbe mich.')).toBeOnTheScreen();
  });

  test('says when it was declined because the listing was closed', async () => {
    await renderDetail({ status: 'declined', isCausedByClosing: true });

    expect(await screen.findByText('The listing was closed.')).toBeOnTheScreen();
  });

  test('is withdrawn only after a confirmation', async () => {
    const { api } = await renderDetail();

    await pressButton('Withdraw application');
    expect(api.getRequests('updateApplication')).toEqual([]);
    await pressButton('Withdraw');
    await waitUntilHidden('Withdraw this application?');

    expect(await findButton('Apply again')).toBeOnTheScreen();
    expect(api.state.applications[0].status).toBe('withdrawn');
  });

  test('explains a withdrawal that came after the reply', async () => {
    const { api } = await renderDetail();
    await pressButton('Withdraw application');
    applyStatus(api.state.applications[0], { status: 'invited' });
    api.refuse('updateApplication', { status: 409, code: 'invalid_application_status' });

    await pressButton('Withdraw');

    expect(await screen.findByText(/has changed in the meantime/)).toBeOnTheScreen();
    await pressButton('Cancel');
    await waitUntilHidden('Withdraw this application?');
    expect(await screen.findByText(/Never pay before/)).toBeOnTheScreen();
  });

  test('cannot be withdrawn while offline', async () => {
    await renderDetail();
    await findButton('Withdraw application');

    await setNetworkConnected(false);

    expect(await findButton('Withdraw application')).toBeDisabled();
  });

  test('shares a further document together with the earlier ones', async () => {
    const { api } = await renderDetail();
    await pressButton('Choose what to share');

    await fireEvent.press(await screen.findByRole('switch', { name: 'ID' }));
    await pressButton('Save');
    await waitUntilHidden('Add a document in your profile');

    expect(await findButton(/ID\s*JPEG/)).toBeOnTheScreen();
    expect(api.getRequests('updateApplication')[0].body).toEqual({ sharedDocIds: ['1', '2'] });
  });

  test('offers neither withdrawal nor sharing once declined', async () => {
    await renderDetail({ status: 'declined' });
    await screen.findByText('Your letter');

    expect(screen.queryByRole('button', { name: /Withdraw|share/ })).not.toBeOnTheScreen();
  });
});
