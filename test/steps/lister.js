import { screen } from '@testing-library/react-native';

import { createAccount } from '../fixtures/account';
import { createReceivedApplication, createReceivedApplications } from '../fixtures/applications';
import { createOwnListing } from '../fixtures/ownListings';
import { renderApp } from '../renderApp';
import { chooseOption, fillField, pickDateValue, pressButton, pressTab } from './controls';
import { signIn, signOut } from './profile';

export async function pickPhotos() {
  await pressButton('Add photos');
  await pressButton(/Choose from photos/);
}

/** Fills in every required field of a 58 m² flat in Neukölln. */
export async function fillListingForm({ availableFrom = '2027-03-01' } = {}) {
  await fillField('Postcode', '12043');
  await fillField('Street and number', 'Donaustraße 12');
  await fillField('Area', '58');
  await fillField('Rooms', '2');
  await fillField('Cold rent', '880');
  await fillField('Utilities', '210');
  await fillField('Deposit', '2640');
  await pickDateValue('Available from', availableFrom);
  await chooseOption('Yes');
  await pickPhotos();
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
}

export function renderNewListingForm(state) {
  return renderApp({ route: 'ListingForm', state: { listings: [], ...state } });
}

/** Opens the form of the user's own listing, a complete draft unless `overrides` differ. */
export async function renderListingForm(overrides, state) {
  const app = await renderApp({
    route: 'ListingForm',
    params: { listingId: '1' },
    state: { listings: [createOwnListing({ state: 'draft', ...overrides })], ...state },
  });
  await screen.findByLabelText('Postcode');
  return app;
}

/** Signs in as another user, for whom the fake API holds `state`. */
export async function switchUser(api, state) {
  await signOut();
  Object.assign(api.state, state);
  await signIn();
}

export async function renderReviewQueue(listings) {
  const account = createAccount({ isModerator: true });
  const app = await renderApp({ state: { account, listings } });
  await pressTab('Review');
  return app;
}

/** Opens the inbox of a listing that has one application for each of `statuses`. */
export function renderInbox(statuses) {
  return renderApp({
    route: 'ListingInbox',
    params: { listingId: '1' },
    state: { listings: [createOwnListing()], applications: createReceivedApplications(statuses) },
  });
}

export function renderApplicant(overrides) {
  const application = createReceivedApplication({ status: 'viewed', ...overrides });
  return renderApp({
    route: 'Applicant',
    params: { applicationId: '1' },
    state: { listings: [createOwnListing()], applications: [application] },
  });
}
