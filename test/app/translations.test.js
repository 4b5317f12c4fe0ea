import { screen } from '@testing-library/react-native';

import { createAccount } from '../fixtures/account';
import { createApplication } from '../fixtures/applications';
import { createOwnListing } from '../fixtures/ownListings';
import { createMessage, TRANSLATIONS } from '../fixtures/replies';
import { renderApp } from '../renderApp';
import { pressButton, waitUntilLoaded } from '../steps/controls';

const GERMAN_TEXT = 'Bitte klingeln Sie im Hinterhaus.';
const params = { applicationId: '1', listingId: '1' };

function renderMessage(state) {
  const applications = [createApplication({ status: 'invited' })];
  return renderApp({
    route: 'Thread',
    params,
    state: { applications, messages: [createMessage()], ...state },
  });
}

test.each([
  {
    route: 'ListingDetail',
    state: { listings: [createOwnListing({ description: GERMAN_TEXT })] },
    source: { sourceKind: 'listing_description', sourceId: '1' },
  },
  {
    route: 'MyListings',
    state: { listings: [createOwnListing({ state: 'rejected', rejectReason: GERMAN_TEXT })] },
    source: { sourceKind: 'reject_reason', sourceId: '1' },
  },
  {
    route: 'ApplicationDetail',
    state: { applications: [createApplication({ status: 'invited', listerNote: GERMAN_TEXT })] },
    source: { sourceKind: 'lister_note', sourceId: '1', timelineIndex: 1 },
  },
  {
    route: 'Thread',
    state: {
      applications: [createApplication({ status: 'invited' })],
      messages: [createMessage({ id: '7', text: GERMAN_TEXT })],
    },
    source: { sourceKind: 'message', sourceId: '7' },
  },
])('translates a $source.sourceKind and keeps the original', async ({ route, state, source }) => {
  const { api } = await renderApp({ route, params, state });
  await waitUntilLoaded();

  await pressButton('Translate');

  expect(await screen.findByText(TRANSLATIONS.english)).toBeOnTheScreen();
  expect(screen.getByText(GERMAN_TEXT)).toBeOnTheScreen();
  expect(api.getRequests('createTranslation')[0].body).toEqual(source);
});

test('shows a hidden translation again without a request', async () => {
  const { api } = await renderMessage();
  await pressButton('Translate');
  await screen.findByText(TRANSLATIONS.english);
  await pressButton('Hide translation');

  await pressButton('Translate');

  expect(screen.getByText(TRANSLATIONS.english)).toBeOnTheScreen();
  expect(api.getRequests('createTranslation')).toHaveLength(1);
});

test('retries a failed translation', async () => {
  const { api } = await renderMessage();
  const restoreHandler = api.refuse('createTranslation', {
    status: 503,
    code: 'translation_failed',
  });
  await pressButton('Translate');
  await screen.findByText(/cannot be translated right now/);
  restoreHandler();

  await pressButton('Try again');

  expect(await screen.findByText(TRANSLATIONS.english)).toBeOnTheScreen();
});

test('has no Translate button without a translator', async () => {
  await renderMessage({ account: createAccount({ isTranslatorAvailable: false }) });

  await screen.findByText(GERMAN_TEXT);

  expect(screen.queryByRole('button', { name: 'Translate' })).not.toBeOnTheScreen();
});
