import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { createAccount } from '../fixtures/account';
import { createDocument, createNewUserState, createProfile } from '../fixtures/profile';
import { navigateTo, renderApp } from '../renderApp';
import { chooseOption, fillField, pickDateValue, pressButton } from '../steps/controls';
import { saveWorkField, signOut } from '../steps/profile';
import { readDeviceStorage, waitUntilStored } from '../steps/storage';

async function saveFirstForm() {
  await fillField('Full name', 'Olena Kovalenko');
  await fillField('Occupation', 'Nurse');
  await fillField('Monthly net income', '0');
  await pressButton('Save and continue');
}

async function saveHousehold() {
  await pressButton('Adults, including you: one more');
  await pickDateValue('Earliest move-in date', '2099-03-01');
  await pressButton('Save');
}

describe('a new user', () => {
  test('sees the meter at 0', async () => {
    await renderApp({ state: createNewUserState(), route: 'Profile' });

    const meter = await screen.findByRole('progressbar', { name: 'Profile completeness' });

    expect(meter).toHaveAccessibilityValue({ now: 0 });
  });

  test('is led from the name through both forms to the ID', async () => {
    await renderApp({ state: createNewUserState(), route: 'Profile' });

    await pressButton(/Next: Add your name/);
    await saveFirstForm();
    await saveHousehold();

    expect(await screen.findByText('Next: Add your ID')).toBeVisible();
    expect(screen.getByText('67%')).toBeVisible();
  });

  test('is given no answer about children, pets or smoking by omission', async () => {
    const { api } = await renderApp({ state: createNewUserState(), route: 'ProfileWork' });

    await saveFirstForm();
    await saveHousehold();
    await screen.findByRole('tab', { name: 'Search' });

    expect(api.getRequests('updateProfile')[1].body).toEqual({
      householdAdults: 1,
      householdChildren: null,
      moveInDate: '2099-03-01',
      pets: null,
      smoker: null,
      bio: null,
    });
  });

  test('returns to the listing once the profile is complete', async () => {
    const state = {
      profile: createProfile({ completeness: 83, missingParts: ['id_document'], canApply: false }),
      documents: [createDocument({ kind: 'income' })],
    };
    await renderApp({ state, route: 'ListingDetail', params: { listingId: '1' } });

    await pressButton('Complete profile to apply');
    await pressButton('Add your ID');
    await pressButton(/Take a photo/);
    await screen.findByText('You are ready to apply.');
    await pressButton('Back to the listing');

    expect(await screen.findByRole('button', { name: 'Apply' })).toBeEnabled();
  });
});

describe('the forms', () => {
  test('read "4.200" as an income of 4,200', async () => {
    await renderApp({ route: 'Profile' });

    await saveWorkField('Monthly net income', '4.200');

    expect(await screen.findByText('Nurse · €4,200 net')).toBeVisible();
  });

  test('send nothing without a name', async () => {
    const { api } = await renderApp({ route: 'Profile' });

    await saveWorkField('Full name', ' ');

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
    expect(api.getRequests('updateProfile')).toEqual([]);
  });

  test('keep a name that the server refuses, beside the cause', async () => {
    const { api } = await renderApp({ route: 'Profile' });
    const fieldErrors = { displayName: { code: 'name_not_latin' } };
    api.refuse('updateAccount', { status: 400, code: 'invalid_input', fieldErrors });

    await saveWorkField('Full name', 'Олена');

    expect(await screen.findByText(/Write your name in Latin letters/)).toBeVisible();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Олена');
  });

  test('name the limit of a bio that is too long', async () => {
    await renderApp({ route: 'ProfileHousehold' });

    await fillField('About you (optional)', 'a'.repeat(601));
    await pressButton('Save');

    expect(await screen.findByText('Too long. The character limit is 600.')).toBeVisible();
  });

  test('keep typed text after going back', async () => {
    await renderApp({ route: 'ProfileWork' });

    await fillField('Occupation', 'Midwife');
    await pressButton('Back');
    await navigateTo('ProfileWork');

    expect(await screen.findByLabelText('Occupation')).toHaveDisplayValue('Midwife');
    expect(screen.getByText('These changes are not saved yet.')).toBeVisible();
  });
});

describe('the account', () => {
  test('takes the language that is chosen in the sheet', async () => {
    const { api } = await renderApp({ route: 'Profile' });

    await pressButton(/Language/);
    await chooseOption('Deutsch');

    await waitFor(() => expect(api.state.account.language).toBe('de'));
    expect(screen.getByText('Wählen Sie Ihre Sprache')).toBeOnTheScreen();
  });

  test('can sign out although the profile fails to load', async () => {
    const api = createFakeApi();
    api.refuse('getProfile', { status: 403, code: 'forbidden' });
    await renderApp({ api, route: 'Profile' });

    await screen.findByText('This could not be loaded');

    expect(screen.getByRole('button', { name: /Sign out/ })).toBeEnabled();
  });

  test('revokes and removes the token on sign-out', async () => {
    const { api, services } = await renderApp({ route: 'Profile' });

    await signOut();

    const [request] = api.getRequests('signOut');
    expect(request.config.headers.Authorization).toBe('Bearer session-token');
    expect(await services.secureStore.getItem('sessionToken')).toBeNull();
  });

  test('leaves no profile data in storage after sign-out', async () => {
    const state = { account: createAccount({ displayName: 'Stored Name' }) };
    await renderApp({ state, route: 'Profile' });
    await waitUntilStored('Stored Name');

    await signOut();

    await waitFor(() => expect(readDeviceStorage()).not.toMatch(/Stored Name|Nurse/));
  });

  test('is deleted only after a confirmation that names the subscription', async () => {
    const { api } = await renderApp({ route: 'Profile' });

    await pressButton('Delete account');
    await screen.findByText(/does not end a Plus subscription/);
    expect(api.getRequests('deleteAccount')).toHaveLength(0);
    await pressButton('Delete for good');

    expect(await screen.findByText('Choose your language')).toBeVisible();
    expect(api.getRequests('deleteAccount')).toHaveLength(1);
  });

  test('stays signed in when its deletion fails', async () => {
    const { api, services } = await renderApp({ route: 'Profile' });
    api.refuse('deleteAccount', { status: 500, code: 'server_error' });

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(await services.secureStore.getItem('sessionToken')).toBe('session-token');
  });
});
