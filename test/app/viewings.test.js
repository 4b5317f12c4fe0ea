import { screen, waitFor } from '@testing-library/react-native';

import { createApplication } from '../fixtures/applications';
import { createViewing } from '../fixtures/replies';
import { renderApp, setNetworkConnected } from '../renderApp';
import { findButton, pickDateValue, pressButton } from '../steps/controls';
import { renderApplicant } from '../steps/lister';

const params = { applicationId: '1' };

function renderSeeker(route, viewingOverrides) {
  const viewing = createViewing(viewingOverrides);
  const applications = [createApplication({ status: 'invited', viewing })];
  return renderApp({ route, params, state: { applications } });
}

describe('the seeker', () => {
  test("reads the time in the listing's time zone", async () => {
    await renderSeeker('Applications', { startsAt: '2027-01-21T23:30:00Z' });

    expect(await screen.findByText(/22 January.*00:30/)).toBeOnTheScreen();
  });

  test('confirms the displayed time on the card', async () => {
    const { api } = await renderSeeker('Applications');

    await pressButton('Confirm');

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
    expect(api.getRequests('answerViewing')[0].body).toEqual({
      status: 'confirmed',
      startsAt: '2027-01-21T17:30:00+01:00',
    });
  });

  test('learns that the time has changed', async () => {
    const { api } = await renderSeeker('Applications');
    api.refuse('answerViewing', { status: 409, code: 'viewing_changed' });

    await pressButton('Confirm');

    expect(await screen.findByText(/viewing time has changed/)).toBeOnTheScreen();
  });

  test('says that they cannot come', async () => {
    await renderSeeker('ApplicationDetail');

    await pressButton('I cannot come');

    expect(await screen.findByText('Cannot come')).toBeOnTheScreen();
  });

  test('cannot answer while offline', async () => {
    await renderSeeker('ApplicationDetail');
    await findButton('Confirm');

    await setNetworkConnected(false);

    expect(await findButton('Confirm')).toBeDisabled();
  });

  test('cannot answer a past viewing', async () => {
    await renderSeeker('ApplicationDetail', { isPast: true });

    await screen.findByText('Time has passed');

    expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
  });

  test('adds a confirmed viewing to the calendar', async () => {
    const { services } = await renderSeeker('ApplicationDetail', { status: 'confirmed' });

    await pressButton('Add to calendar');

    await waitFor(() =>
      expect(services.calendar.openEventForm).toHaveBeenCalledWith({
        title: 'Viewing: Weserstraße 12',
        location: 'Weserstraße 12, 12047 Berlin',
        startsAt: '2027-01-21T17:30:00+01:00',
        endsAt: '2027-01-21T18:00:00+01:00',
        timeZone: 'Europe/Berlin',
      }),
    );
  });

  test('learns that the calendar did not open', async () => {
    const { services } = await renderSeeker('ApplicationDetail', { status: 'confirmed' });
    services.calendar.openEventForm.mockRejectedValue(new Error('No activity found'));

    await pressButton('Add to calendar');

    expect(await screen.findByText(/calendar could not be opened/)).toBeOnTheScreen();
  });
});

describe('the lister', () => {
  test('invites with a time', async () => {
    const { api } = await renderApplicant({ status: 'viewed' });
    await pressButton('Invite to viewing');
    await pickDateValue('Viewing date (optional)', '2027-01-21');
    await pickDateValue('Time', '17:30');

    await pressButton('Send invitation');

    expect(await screen.findByText('Not confirmed yet')).toBeOnTheScreen();
    expect(api.getRequests('proposeViewing')[0].body).toEqual({
      date: '2027-01-21',
      time: '17:30',
      listerNote: null,
    });
  });

  test('must add a time to a date', async () => {
    const { api } = await renderApplicant({ status: 'viewed' });
    await pressButton('Invite to viewing');
    await pickDateValue('Viewing date (optional)', '2027-01-21');

    await pressButton('Send invitation');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(api.state.applications[0].status).toBe('viewed');
  });

  test('proposes another time after a decline', async () => {
    await renderApplicant({ status: 'invited', viewing: createViewing({ status: 'declined' }) });
    await pressButton('Propose another time');
    await pickDateValue('Viewing date', '2027-01-23');
    await pickDateValue('Time', '11:00');

    await pressButton('Send proposal');

    expect(await screen.findByText(/23 January.*11:00/)).toBeOnTheScreen();
  });

  test('sees why a past time is refused', async () => {
    const { api } = await renderApplicant({ status: 'invited' });
    const fieldErrors = { time: { code: 'time_in_past', message: '' } };
    api.refuse('proposeViewing', { status: 400, code: 'invalid_input', fieldErrors });
    await pressButton('Propose a time');
    await pickDateValue('Viewing date', '2027-01-11');
    await pickDateValue('Time', '00:01');

    await pressButton('Send proposal');

    expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
  });
});
