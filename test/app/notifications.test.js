import { screen, waitFor } from '@testing-library/react-native';

import { ListNotificationsResponse } from '../../src/api/generated/schemas';
import { NOTIFICATION_APPEARANCES } from '../../src/features/notifications/notificationAppearances';
import en from '../../src/i18n/locales/en.json';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createApplication, createReceivedApplication } from '../fixtures/applications';
import { createNotification } from '../fixtures/notifications';
import { renderApp, setNetworkConnected } from '../renderApp';
import { pressButton } from '../steps/controls';

const MATCH_EVENT = { type: 'notification.new', kind: 'listing_match' };
const KINDS_WITH_OUTCOME = [
  'application_status',
  'viewing_reply',
  'review_decision',
  'report_outcome',
];
const APPLICATION_SUBJECT = { listingId: null, applicationId: '1' };

function renderNotifications(notifications, state) {
  return renderApp({ route: 'Notifications', state: { notifications, ...state } });
}

test('has a title and an icon for every event of the API', () => {
  const { kind, outcome } = ListNotificationsResponse.shape.results.element.shape;
  const eventNames = [
    ...kind.options.filter((name) => !KINDS_WITH_OUTCOME.includes(name)),
    ...outcome.options[0].options,
  ];

  expect(Object.keys(en.notifications.titles).sort()).toEqual(eventNames.sort());
  expect(Object.keys(NOTIFICATION_APPEARANCES)).toEqual(expect.arrayContaining(eventNames));
});

describe('the bell', () => {
  test('counts a notification as soon as its event arrives', async () => {
    const { api } = await renderApp();
    await screen.findByRole('button', { name: 'Notifications' });
    api.state.notifications = [createNotification()];

    await api.emitEvent(MATCH_EVENT);

    expect(await screen.findByRole('button', { name: 'Notifications, new: 1' })).toBeOnTheScreen();
  });

  test('opens the list', async () => {
    await renderApp({ state: { notifications: [createNotification()] } });

    await pressButton('Notifications, new: 1');

    const name = /^Unread, A new home matches your search.*2-room flat in Neukölln.*€1,090/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('stops counting a notification that was opened', async () => {
    await renderNotifications([
      createNotification(),
      createNotification({ id: '2', isRead: true }),
    ]);

    await pressButton(/^Unread/);

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('ListingDetail'));
    await pressButton('Back');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test.each([
    ['ListingDetail', { kind: 'listing_match' }],
    ['ListingDetail', { kind: 'review_decision', outcome: 'approved' }],
    ['MyListings', { kind: 'review_decision', outcome: 'rejected' }],
    ['MyListings', { kind: 'listing_taken_down' }],
    [
      'ApplicationDetail',
      { kind: 'application_status', outcome: 'invited', ...APPLICATION_SUBJECT },
    ],
    ['ApplicationDetail', { kind: 'takedown_warning', ...APPLICATION_SUBJECT }],
    [
      'Applicant',
      { kind: 'new_application', applicantName: 'Test Seeker', ...APPLICATION_SUBJECT },
    ],
    ['Thread', { kind: 'message', ...APPLICATION_SUBJECT }],
  ])('opens %s for %j', async (expectedRouteName, fields) => {
    const application = fields.applicantName ? createReceivedApplication() : createApplication();
    await renderNotifications([createNotification(fields)], {
      applications: [{ ...application, id: '1' }],
    });

    await pressButton(/^Unread/);

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName));
  });

  test('is opened from the toast of a match on another tab', async () => {
    const { api } = await renderApp({ route: 'Saved' });
    await screen.findByText('Nothing saved yet');
    api.state.notifications = [createNotification()];
    await api.emitEvent(MATCH_EVENT);

    await pressButton('Show');

    expect(await screen.findByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
  });

  test('gains a row while it is open', async () => {
    const { api } = await renderNotifications([]);
    await screen.findByText('No notifications yet');
    api.state.notifications = [createNotification({ kind: 'message', ...APPLICATION_SUBJECT })];

    await api.emitEvent({ type: 'notification.new', kind: 'message' });

    expect(await screen.findByText('New message')).toBeOnTheScreen();
  });

  test('explains a match whose listing is hidden', async () => {
    await renderNotifications([createNotification({ listing: null })]);

    await pressButton(/No longer available/);

    expect(await screen.findByText('This listing is no longer available.')).toBeOnTheScreen();
  });

  test('warns an applicant not to pay after a takedown', async () => {
    await renderNotifications([
      createNotification({ kind: 'takedown_warning', ...APPLICATION_SUBJECT }),
    ]);

    expect(await screen.findByText(/Do not pay anything/)).toBeOnTheScreen();
  });

  test('marks all as read', async () => {
    await renderNotifications([createNotification({ id: '10' }), createNotification({ id: '9' })]);

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByLabelText('Mark all as read')).toBeNull());
    expect(screen.getAllByRole('button', { name: /^A new home/ })).toHaveLength(2);
  });

  test('stays readable offline', async () => {
    await renderNotifications([createNotification()]);
    await screen.findByRole('button', { name: 'Mark all as read' });

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark all as read' })).toBeDisabled();
  });
});
