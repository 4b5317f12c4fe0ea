import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from './fixtures/account';
import { createOwnListing } from './fixtures/ownListings';
import { signIn, signOut } from './profileSteps';
import { renderApp } from './renderApp';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeInto(label, text) {
  const input = await screen.findByLabelText(label);
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
}

export async function chooseOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pickPhotos() {
  await pressButton('Add photos');
  await pressButton(/Choose from photos/);
}

/** Fills in every required field of a 58 m² flat in Neukölln. */
export async function fillListingForm() {
  await typeInto('Postcode', '12043');
  await typeInto('Street and number', 'Donaustraße 12');
  await typeInto('Area', '58');
  await typeInto('Rooms', '2');
  await typeInto('Cold rent', '880');
  await typeInto('Utilities', '210');
  await typeInto('Deposit', '2640');
  await pressButton('Available from');
  await fireEvent.changeText(screen.getByTestId('date-picker'), '2027-03-01');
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
  await fireEvent.press(await screen.findByRole('tab', { name: 'Review' }));
  return app;
}
