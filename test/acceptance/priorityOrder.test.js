import { screen, within } from '@testing-library/react-native';

import { createReceivedApplication } from '../fixtures/applications';
import { createOwnListing } from '../fixtures/ownListings';
import { renderApp } from '../renderApp';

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
