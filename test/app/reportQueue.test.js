import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { createAccount } from '../fixtures/account';
import { createPhoto } from '../fixtures/listings';
import { createPendingListing } from '../fixtures/ownListings';
import { createQueuedReport, createReviewSignals } from '../fixtures/safety';
import { renderApp, setNetworkConnected } from '../renderApp';
import { fillField, pressButton, pressTab } from '../steps/controls';

const account = createAccount({ isModerator: true });

async function openReports(report = createQueuedReport()) {
  const app = await renderApp({ state: { account, reports: [report] } });
  await pressTab('Review');
  await pressTab('Reports 1');
  await screen.findByRole('button', { name: 'Dismiss' });
  return app;
}

function createReviewApi(signals) {
  const listings = [createPendingListing()];
  return createFakeApi({ account, listings, reviewSignals: createReviewSignals(signals) });
}

function renderReview(api) {
  return renderApp({ api, route: 'ReviewListing', params: { listingId: '1' } });
}

describe('the reports queue', () => {
  test('shows the comment, the reported text and its signals', async () => {
    await openReports();

    expect(screen.getByText('Same photos as on another site.')).toBeOnTheScreen();
    expect(screen.getByText('Nur gegen Vorkasse.')).toBeOnTheScreen();
    expect(screen.getByText('Asks for money before a viewing')).toBeOnTheScreen();
  });

  test('offers only the allowed actions', async () => {
    await openReports(
      createQueuedReport({ listing: null, allowedActions: ['dismiss', 'suspend'] }),
    );

    expect(screen.queryByRole('button', { name: 'Take down' })).toBeNull();
  });

  test('removes a dismissed report', async () => {
    await openReports();

    await pressButton('Dismiss');
    await screen.findByText('Dismiss this report?');
    await pressButton('Dismiss');

    expect(await screen.findByText('No report is waiting.')).toBeOnTheScreen();
  });

  test.each([
    ['Take down', 'takeDownListing'],
    ['Suspend', 'suspendAccount'],
  ])('"%s" sends a reason, and nothing without one', async (buttonName, operationId) => {
    const { api } = await openReports();
    await pressButton(buttonName);
    await screen.findByLabelText('Reason');
    await pressButton(buttonName);
    await screen.findByText('Please give a reason.');

    await fillField('Reason', 'Vorkasse verlangt.');
    await pressButton(buttonName);

    await screen.findByText('No report is waiting.');
    const bodies = api.getRequests(operationId).map(({ body }) => body);
    expect(bodies).toEqual([{ reason: 'Vorkasse verlangt.' }]);
  });

  test('says so when another moderator was faster', async () => {
    const { api } = await openReports();
    api.refuse('dismissReport', { status: 409, code: 'report_decided' });

    await pressButton('Dismiss');
    await screen.findByText('Dismiss this report?');
    await pressButton('Dismiss');

    expect(await screen.findByText(/has already decided/)).toBeOnTheScreen();
  });

  test('disables decisions while offline', async () => {
    await openReports();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Take down' })).toBeDisabled();
  });
});

describe('the signals of a review', () => {
  test('lists each signal and still allows approval', async () => {
    await renderReview(
      createReviewApi({
        findings: [{ signal: 'keys_by_post', sentence: 'Schlüssel per Post.' }],
        lowRentRatio: 0.55,
        reusedPhotos: [{ photo: createPhoto(), listingId: '2' }],
      }),
    );

    expect(await screen.findByText('Schlüssel per Post.')).toBeOnTheScreen();
    expect(screen.getByText('The rent is only 55% of the city median')).toBeOnTheScreen();
    expect(screen.getByText('Another account used this photo first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });

  test('says that nothing was found', async () => {
    await renderReview(createReviewApi());

    expect(await screen.findByText(/checks found nothing/)).toBeOnTheScreen();
  });

  test('shows a failure as a failure, not as a clean listing', async () => {
    const api = createReviewApi();
    api.refuse('getReviewSignals', { status: 403, code: 'forbidden' });

    await renderReview(api);

    expect(await screen.findByText('Your account cannot do this.')).toBeOnTheScreen();
    expect(screen.queryByText(/checks found nothing/)).toBeNull();
  });

  test('formats the values before and after an edit', async () => {
    const changes = [
      { field: 'cold_rent', before: '1250.00', after: '499.50' },
      { field: 'available_until', before: null, after: '2031-06-30' },
    ];

    await renderReview(createReviewApi({ changes }));

    expect(await screen.findByText('€1,250')).toBeOnTheScreen();
    expect(screen.getByText('€499.50')).toBeOnTheScreen();
    expect(screen.getByText('30 June 2031')).toBeOnTheScreen();
  });
});
