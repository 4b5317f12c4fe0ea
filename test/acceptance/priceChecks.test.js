import { screen, within } from '@testing-library/react-native';

import { openListing } from '../applySteps';
import { createFairPrice } from '../fixtures/listings';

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
