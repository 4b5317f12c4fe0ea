import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../fixtures/account';
import { GENERATED_LETTER } from '../fixtures/letters';
import { createNewUserState } from '../fixtures/profile';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { editLetter, openApplySheet, openListing, sendApplication } from '../steps/apply';
import { chooseOption, pressButton } from '../steps/controls';

const NOTE_LABEL = 'Your note, in any language';

// Right-to-left strings carry invisible direction marks, so they are matched by pattern.
const ARABIC = { apply: /قدّم طلبًا/, write: /اكتب بالألمانية/ };

/** Returns the layout direction that `element` inherits. */
function getDirection(element) {
  return element.props.dir ?? getDirection(element.parent);
}

async function exceedQuota() {
  await pressButton('Write in German');
  await screen.findByRole('heading', { name: 'Bleibe Plus' });
}

async function closePaywall() {
  await waitFor(() => expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull());
  await pressButton('Close');
}

test('acceptance check 1: applying with an empty profile opens Profile at 0', async () => {
  await openListing({ state: createNewUserState() });

  await pressButton('Complete profile to apply');

  const meter = await screen.findByRole('progressbar', { name: 'Profile completeness' });
  expect(meter).toHaveAccessibilityValue({ now: 0 });
});

test('acceptance check 2: a generated letter is sent with one tap and stored', async () => {
  const { api } = await openApplySheet({ state: { applications: [] } });
  await pressButton('Write in German');
  await screen.findByText(GENERATED_LETTER.letterDe);

  await sendApplication();
  await pressButton('Done');
  await navigateTo('Applications');

  expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
  expect(api.state.applications).toMatchObject([
    { status: 'sent', letterDe: GENERATED_LETTER.letterDe, letterSource: 'ai' },
  ]);
});

test('acceptance check 3: a used quota opens the Paywall, and manual writing stays', async () => {
  const account = createAccount({ remainingQuota: 0 });
  const { api } = await openApplySheet({ state: { account } });

  await exceedQuota();
  await closePaywall();
  await editLetter('Guten Tag, ich schreibe selbst.');
  await sendApplication();

  expect(api.getRequests('createApplication')[0].body).toMatchObject({
    letterDe: 'Guten Tag, ich schreibe selbst.',
    letterSource: 'manual',
  });
});

test('returns from the Paywall to the open sheet with the draft', async () => {
  await openApplySheet({ state: { account: createAccount({ remainingQuota: 0 }) } });
  await fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'I work nearby.');

  await exceedQuota();
  await closePaywall();

  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('I work nearby.');
});

test('acceptance check 11: a cached listing shows the banner and disables Apply offline', async () => {
  await openListing();
  await screen.findByRole('heading', { name: 'Price check' });
  await pressButton('Back');
  await setNetworkConnected(false);

  await navigateTo('ListingDetail', { listingId: '1' });

  expect(screen.getByRole('heading', { name: 'Price check' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.getByRole('alert', { name: /You are offline/ })).toBeOnTheScreen();
});

test('acceptance check 12: in Arabic the layout is right-to-left and the letter German', async () => {
  await renderApp({ route: 'Profile' });
  await pressButton(/Language/);
  await chooseOption('العربية');
  await navigateTo('ListingDetail', { listingId: '1' });

  await pressButton(ARABIC.apply);
  await pressButton(ARABIC.write);

  expect(getDirection(await screen.findByText(GENERATED_LETTER.letterDe))).toBe('ltr');
  expect(getDirection(screen.getByRole('button', { name: ARABIC.write }))).toBe('rtl');
});
