import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createAccount } from '../fixtures/account';
import { createReceivedApplication } from '../fixtures/applications';
import { createFairPrice, createListing } from '../fixtures/listings';
import { createOwnListing, createPendingListing, createPhotoFields } from '../fixtures/ownListings';
import { navigateTo, renderApp } from '../renderApp';
import { openListing } from '../steps/apply';
import { fillField, pressButton } from '../steps/controls';
import {
  fillListingForm,
  pickPhotos,
  renderListingForm,
  renderNewListingForm,
  renderReviewQueue,
  switchUser,
} from '../steps/lister';

test('acceptance check 4: 1,200 for 60 m² at a median of 15.00 is expensive', async () => {
  const fairPrice = createFairPrice({
    verdict: 'expensive',
    ratio: 1.33,
    coldRentPerM2: 20,
    medianColdPerM2: 15,
    sampleSize: 40,
  });
  await openListing({ listing: { areaM2: 60, coldRent: 1200, warmRent: 1410, fairPrice } });

  const heading = await screen.findByRole('heading', { name: 'Price check' });

  expect(within(heading.parent).getByText('Expensive')).toBeOnTheScreen();
  expect(screen.getByText(/1\.33× the Berlin median of €15\.00\/m²/)).toBeOnTheScreen();
});

test('acceptance check 5: a deposit of 2,700 on a cold rent of 800 is flagged', async () => {
  const depositCheck = { rule: 'german_limit', isFlagged: true, limit: 2400, coldRentMonths: 3.38 };
  await openListing({ listing: { coldRent: 800, warmRent: 1010, deposit: 2700, depositCheck } });

  expect(await screen.findByText('Deposit is over the legal limit')).toBeOnTheScreen();
  expect(screen.getByText('€2,700 is more than 3 cold rents (€2,400).')).toBeOnTheScreen();
});

test('acceptance check 6: the registration filter shows only the listing that allows it', async () => {
  const listings = [
    createListing({ id: '1', district: 'Neukölln', registrationPossible: true }),
    createListing({ id: '2', district: 'Moabit', registrationPossible: false }),
  ];
  await renderApp({ state: { listings } });
  await screen.findByRole('button', { name: /Moabit/ });

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Registration' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: /Moabit/ })).toBeNull());
  expect(screen.getByRole('button', { name: /Neukölln/ })).toBeOnTheScreen();
});

test('acceptance check 7: a submitted listing appears in Search only after its approval', async () => {
  const { api } = await renderNewListingForm();
  await fillListingForm();
  await pressButton('Submit for review');
  await screen.findByText('In review');
  await navigateTo('Search');
  expect(await screen.findByText(/No listings match/)).toBeOnTheScreen();

  const { id, street, coldRent, state } = api.state.listings[0];
  await switchUser(api, {
    account: createAccount({ id: '2', isModerator: true }),
    listings: [createPendingListing({ id, street, coldRent, state })],
  });
  await navigateTo('Review');
  await pressButton(/2-room flat/);
  await pressButton('Approve');
  await screen.findByText('No listing is waiting for review.');
  await navigateTo('Search');

  expect(await screen.findByRole('button', { name: /2-room flat/ })).toBeOnTheScreen();
});

test('acceptance check 8: a rejection needs a reason, which the owner then sees', async () => {
  const { api } = await renderReviewQueue([createPendingListing()]);
  await pressButton(/2-room flat/);
  await pressButton('Reject');

  await fillField('Reason', '  ');
  await pressButton('Reject listing');
  expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
  expect(api.getRequests('rejectListing')).toEqual([]);

  await fillField('Reason', 'The photos show another flat.');
  await pressButton('Reject listing');
  await screen.findByText('No listing is waiting for review.');

  const { state, rejectReason } = api.state.listings[0];
  await switchUser(api, {
    account: createAccount({ id: '2' }),
    listings: [createOwnListing({ state, rejectReason })],
  });
  await navigateTo('MyListings');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('The photos show another flat.')).toBeOnTheScreen();
});

test('acceptance check 9: a paid application sent second is listed first, with a badge', async () => {
  const applications = [
    createReceivedApplication({ id: '1', displayName: 'Free Seeker' }),
    createReceivedApplication({ id: '2', displayName: 'Paid Seeker', priority: true }),
  ];
  await renderApp({
    route: 'ListingInbox',
    params: { listingId: '1' },
    state: { listings: [createOwnListing()], applications },
  });

  const [firstCard, secondCard] = await screen.findAllByRole('button', { name: /Seeker/ });

  expect(within(firstCard).getByText('Paid Seeker')).toBeOnTheScreen();
  expect(within(firstCard).getByText('Priority')).toBeOnTheScreen();
  expect(within(secondCard).queryByText('Priority')).not.toBeOnTheScreen();
});

test('acceptance check 10: the 11th photo of a free lister is blocked with an upgrade prompt', async () => {
  const { services } = await renderListingForm(createPhotoFields(10));

  await pressButton('Add photos');

  expect(await screen.findByText('Photo limit reached')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See Bleibe Plus' })).toBeOnTheScreen();
  expect(services.files.pickImages).not.toHaveBeenCalled();
});

test('returns from the purchase to the intact form, which takes the 11th photo', async () => {
  await renderListingForm(createPhotoFields(10));
  await fillField('Cold rent', '950');
  await pressButton('Add photos');

  await pressButton('See Bleibe Plus');
  await pressButton('Continue for €9.99 a month');
  await screen.findByText('Welcome to Plus');
  await pressButton('Continue');
  await pickPhotos();

  expect(await screen.findByRole('button', { name: 'Photo 11 of 11' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Cold rent')).toHaveDisplayValue('950');
});
