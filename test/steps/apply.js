import { fireEvent, screen } from '@testing-library/react-native';

import { GENERATED_LETTER } from '../fixtures/letters';
import { createListing } from '../fixtures/listings';
import { renderApp } from '../renderApp';
import { pressButton } from './controls';

/** Opens the detail of a listing that has the values of `listing`. */
export function openListing({ listing, state, ...options } = {}) {
  return renderApp({
    state: { listings: [createListing(listing)], ...state },
    route: 'ListingDetail',
    params: { listingId: '1' },
    ...options,
  });
}

export async function openApplySheet(options) {
  const app = await openListing(options);
  await pressButton('Apply');
  await screen.findByRole('button', { name: /this is sent/ });
  return app;
}

export async function generateLetter() {
  await pressButton('Write in German');
  await screen.findByText(GENERATED_LETTER.letterDe);
}

export async function editLetter(text) {
  await pressButton(/this is sent/);
  await fireEvent.changeText(screen.getByLabelText('German letter'), text);
  await pressButton('Done');
}

export async function sendApplication() {
  await pressButton('Send application');
  await screen.findByText('Application sent');
}
