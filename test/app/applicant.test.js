import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDocument } from '../fixtures/profile';
import { navigateTo, setNetworkConnected } from '../renderApp';
import { findButton, pickDateValue, pressButton } from '../steps/controls';
import { renderApplicant, renderInbox } from '../steps/lister';

const findNoteInput = () => screen.findByLabelText('Note (optional)');
const getStatuses = (api) => api.state.applications.map(({ status }) => status);

describe('an applicant', () => {
  test('has an ID on file that is not shared', async () => {
    await renderApplicant();

    expect(await screen.findByText(/ID on file/)).toBeOnTheScreen();
  });

  test('opens a shared PDF with the session token', async () => {
    const { services } = await renderApplicant();

    await pressButton(/Proof of income/);

    await waitFor(() =>
      expect(services.files.openRemoteFile).toHaveBeenCalledWith(
        expect.objectContaining({
          url: `${services.apiUrl}/documents/2/file`,
          token: 'session-token',
        }),
      ),
    );
  });

  test('opens a shared JPEG in the image viewer', async () => {
    await renderApplicant({ sharedDocuments: [createDocument({ mime: 'image/jpeg' })] });

    await pressButton(/Proof of income/);

    expect(await screen.findByTestId('image-viewer')).toBeOnTheScreen();
  });

  test('is invited with a note', async () => {
    const { api } = await renderApplicant();
    await pressButton('Invite to viewing');

    await fireEvent.changeText(await findNoteInput(), 'Freitag um 17 Uhr?');
    await pressButton('Send invitation');

    expect(await screen.findByText('Your note')).toBeOnTheScreen();
    expect(api.getRequests('updateApplication')[0].body).toMatchObject({
      status: 'invited',
      listerNote: 'Freitag um 17 Uhr?',
    });
  });

  test('is invited with the time and the note of the last invitation', async () => {
    const { api } = await renderInbox(['viewed', 'viewed']);
    await pressButton(/Seeker 1/);
    await pressButton('Invite to viewing');
    await pickDateValue('Viewing date (optional)', '2027-01-20');
    await pickDateValue('Time', '17:30');
    await fireEvent.changeText(await findNoteInput(), 'Bei Schneider klingeln.');
    await pressButton('Send invitation');
    await screen.findByText('Your reply has been sent.');
    await navigateTo('Search');
    await navigateTo('Applicant', { applicationId: '2' });
    await pressButton('Invite to viewing');

    await pressButton('Same as last invitation');
    await pressButton('Send invitation');

    await waitFor(() => expect(api.getRequests('proposeViewing')).toHaveLength(2));
    expect(api.getRequests('proposeViewing')[1].body).toEqual({
      date: '2027-01-20',
      time: '17:30',
      listerNote: 'Bei Schneider klingeln.',
    });
  });

  test('keeps the note after a failure, also when the sheet is opened again', async () => {
    const { api } = await renderApplicant();
    api.refuse('updateApplication', { status: 500, code: 'server_error' });
    await pressButton('Decline');
    await fireEvent.changeText(await findNoteInput(), 'Leider vergeben.');
    await pressButton('Yes, decline');
    await screen.findByText(/went wrong on our side/);

    await pressButton('Close');
    await waitFor(() => expect(screen.queryByText('Yes, decline')).not.toBeOnTheScreen());
    await pressButton('Decline');

    expect(await findNoteInput()).toHaveDisplayValue('Leider vergeben.');
  });

  test('refuses a note that is too long', async () => {
    const { api } = await renderApplicant();
    await pressButton('Invite to viewing');

    await fireEvent.changeText(await findNoteInput(), 'a'.repeat(5000));
    await pressButton('Send invitation');

    expect(await screen.findByText(/Too long/)).toBeOnTheScreen();
    expect(getStatuses(api)).toEqual(['viewed']);
  });

  test('is accepted after a confirmation, and then the listing can be closed', async () => {
    const { api } = await renderApplicant();

    await pressButton('Accept');
    expect(getStatuses(api)).toEqual(['viewed']);
    await pressButton('Yes, accept');
    await screen.findByRole('heading', { name: 'Close this listing?' });
    // The dialog follows the footer, which has a button of the same name.
    await fireEvent.press(screen.getAllByRole('button', { name: 'Close listing' }).at(-1));

    await waitFor(() => expect(api.state.listings[0].state).toBe('closed'));
    expect(getStatuses(api)).toEqual(['accepted']);
  });

  test('cannot be answered while offline', async () => {
    await renderApplicant();
    await findButton('Accept');

    await setNetworkConnected(false);

    expect(await findButton('Accept')).toBeDisabled();
  });

  test('has no viewing proposal, and a notice, when contact is unavailable', async () => {
    await renderApplicant({ status: 'invited', allowedActions: ['decline'] });

    expect(await screen.findByText('You cannot contact this person.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Propose/ })).not.toBeOnTheScreen();
  });

  test('has no documents and no actions after withdrawing', async () => {
    await renderApplicant({ status: 'withdrawn' });

    expect(await screen.findByText('Access to the documents has ended.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Accept|Decline|Invite/ })).not.toBeOnTheScreen();
  });

  test('can only be declined after deleting the account', async () => {
    await renderApplicant({ applicant: null, letterDe: null, allowedActions: ['decline'] });

    expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
    expect(await findButton('Decline')).toBeEnabled();
    expect(screen.queryByRole('button', { name: /Accept|Invite/ })).not.toBeOnTheScreen();
  });
});
