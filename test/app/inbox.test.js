import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { applyStatus, createReceivedApplications } from '../fixtures/applications';
import { navigateTo } from '../renderApp';
import { findButton, pressButton, pressTab } from '../steps/controls';
import { renderInbox } from '../steps/lister';

const findNoteInput = () => screen.findByLabelText('Note (optional)');
const getStatuses = (api) => api.state.applications.map(({ status }) => status);

const getInboxCursors = (api) =>
  api.getRequests('listListingApplications').map(({ query }) => query.cursor);

/** Loads all pages of an inbox of 60 applications, by selecting all of them. */
async function renderThreePages() {
  const app = await renderInbox(Array(60).fill('sent'));
  await pressButton('Select');
  await pressButton('Select all');
  await screen.findByText('Decline (60)');
  return app;
}

describe('the inbox', () => {
  test('filters by status', async () => {
    await renderInbox(['sent', 'invited', 'sent']);

    await pressTab('Invited 1');

    expect(await findButton(/Seeker 2/)).toBeOnTheScreen();
    expect(screen.queryByText('Seeker 1')).not.toBeOnTheScreen();
  });

  test('shows a new application on an event, without a refresh', async () => {
    const { api } = await renderInbox([]);
    await screen.findByText('No applications yet');
    api.state.applications.push(...createReceivedApplications(['sent']));

    await api.emitEvent({ type: 'application.new', id: '1', listingId: '1' });

    expect(await findButton(/Seeker 1/)).toBeOnTheScreen();
  });

  test('shows an opened application as viewed', async () => {
    const { api } = await renderInbox(['sent']);

    await pressButton(/Seeker 1/);
    await waitFor(() => expect(getStatuses(api)).toEqual(['viewed']));
    await pressButton('Back');

    expect(await findButton(/Seeker 1.*Viewed/)).toBeOnTheScreen();
    expect(api.getRequests('updateApplication')).toHaveLength(1);
  });

  test('counts new applications on the My Listings tab', async () => {
    await renderInbox(['sent', 'viewed', 'sent']);

    await navigateTo('Search');

    expect(await screen.findByRole('tab', { name: 'My Listings, new: 2' })).toBeOnTheScreen();
  });

  test('declines the selected applications with one note', async () => {
    const { api } = await renderInbox(['sent', 'viewed', 'invited']);
    await fireEvent(await findButton(/Seeker 1/), 'longPress');
    await fireEvent.press(screen.getByRole('checkbox', { name: /Seeker 3/ }));

    await pressButton('Decline (2)');
    await fireEvent.changeText(await findNoteInput(), 'Leider vergeben.');
    await pressButton('Yes, decline');

    expect(await screen.findByRole('tab', { name: 'Declined 2' })).toBeOnTheScreen();
    expect(api.getRequests('declineApplications')[0].body).toEqual({
      applicationIds: ['1', '3'],
      listerNote: 'Leider vergeben.',
    });
  });

  test('selects all open ones of 300 applications, also those on later pages', async () => {
    await renderInbox(['accepted', ...Array(299).fill('sent')]);
    await pressButton('Select');

    await pressButton('Select all');

    expect(await screen.findByText('Decline (299)')).toBeOnTheScreen();
  });

  test('leaves the invited applicants out of "Select all"', async () => {
    await renderInbox(['sent', 'invited', 'viewed']);
    await pressButton('Select');

    await pressButton('Select all');

    expect(await screen.findByText('Invited applicants are not selected.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Seeker 2/ })).not.toBeChecked();
  });

  test('selects all invited applicants under their own filter', async () => {
    await renderInbox(['sent', 'invited', 'invited']);
    await pressTab('Invited 2');
    await pressButton('Select');

    await pressButton('Select all');

    expect(await screen.findByText('Decline (2)')).toBeOnTheScreen();
  });

  test('warns before declining an invited applicant', async () => {
    await renderInbox(['sent', 'invited']);
    await fireEvent(await findButton(/Seeker 2/), 'longPress');

    await pressButton('Decline (1)');

    expect(
      await screen.findByRole('alert', { name: /Already invited: 1.*Seeker 2/ }),
    ).toBeOnTheScreen();
  });

  test('says so when "Select all" cannot load a page', async () => {
    const { api } = await renderInbox(Array(60).fill('sent'));
    await pressButton('Select');
    api.refuse('listListingApplications', { status: 429, code: 'throttled' });

    await pressButton('Select all');

    expect(await screen.findAllByText(/Too many attempts/)).not.toEqual([]);
    expect(screen.getByText('Decline (0)')).toBeOnTheScreen();
  });

  test('is shown again after an applicant is declined', async () => {
    await renderInbox(['viewed']);
    await pressButton(/Seeker 1/);
    await pressButton('Decline');

    await pressButton('Yes, decline');

    expect(await screen.findByRole('tab', { name: 'Declined 1' })).toBeOnTheScreen();
  });

  test('reloads one of three loaded pages on a status event', async () => {
    const { api } = await renderThreePages();
    applyStatus(api.state.applications[25], { status: 'withdrawn' });

    await api.emitEvent({ type: 'application.status', id: '26', status: 'withdrawn' });

    expect(await screen.findByRole('tab', { name: 'Withdrawn 1' })).toBeOnTheScreen();
    expect(screen.getByText('Decline (59)')).toBeOnTheScreen();
    expect(getInboxCursors(api)).toEqual([null, '20', '40', '20']);
  });

  test('reloads every page when several applications change at once', async () => {
    const { api } = await renderThreePages();

    await api.emitEvent({ type: 'application.status', id: '1', status: 'declined' });
    await api.emitEvent({ type: 'application.status', id: '60', status: 'declined' });

    await waitFor(() => expect(getInboxCursors(api).slice(3)).toEqual([null, '20', '40']));
  });

  test('leaves the selection, not the screen, on going back', async () => {
    await renderInbox(['sent']);
    await pressButton('Select');

    await pressButton('Back');

    expect(await findButton(/Seeker 1/)).toBeOnTheScreen();
  });
});
