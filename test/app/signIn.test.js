import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../fakeApi/createFakeApi';
import { SESSION_TOKEN, SIGN_IN_CODE } from '../fixtures/account';
import { renderApp } from '../renderApp';
import { chooseOption, pressButton } from '../steps/controls';

async function submitEmail(email) {
  await fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function submitCode(code) {
  await submitEmail('seeker@example.com');
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

test.each([
  ['de', 'Deutsch'],
  ['ja', 'English'],
])('preselects for the device language %s the language %s', async (language, expectedName) => {
  await renderApp({ isSignedIn: false, language });

  expect(await screen.findByRole('radio', { name: expectedName })).toBeChecked();
});

test('switches the language as soon as one is tapped', async () => {
  await renderApp({ isSignedIn: false });

  await chooseOption('Deutsch');

  expect(await screen.findByText('Wählen Sie Ihre Sprache')).toBeOnTheScreen();
});

test('requests the code for the trimmed, lower-case address', async () => {
  const { api } = await renderApp({ isSignedIn: false, route: 'SignIn' });

  await submitEmail(' Seeker@Example.COM ');
  await screen.findByLabelText('Six-digit code');

  expect(api.getRequests('requestSignInCode')[0].body).toEqual({
    email: 'seeker@example.com',
    language: 'en',
  });
});

test('names the cause of a malformed address', async () => {
  await renderApp({ isSignedIn: false, route: 'SignIn' });

  await submitEmail('seeker@example');

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeVisible();
});

test('keeps the typed address when mail cannot be sent', async () => {
  const { api } = await renderApp({ isSignedIn: false, route: 'SignIn' });
  api.refuse('requestSignInCode', { status: 503, code: 'mail_unavailable' });

  await submitEmail('seeker@example.com');
  await screen.findByText(/cannot send email right now/);

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('seeker@example.com');
});

test('opens Search after a pasted code with a space', async () => {
  await renderApp({ isSignedIn: false, route: 'SignIn' });

  await submitCode('123 456');

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

test('keeps the token in secure storage', async () => {
  const { services } = await renderApp({ isSignedIn: false, route: 'SignIn' });

  await submitCode(SIGN_IN_CODE);
  await screen.findByRole('tab', { name: 'Search' });

  expect(await services.secureStore.getItem('sessionToken')).toBe(SESSION_TOKEN);
});

test('says that a wrong code is wrong', async () => {
  await renderApp({ isSignedIn: false, route: 'SignIn' });

  await submitCode('000000');

  expect(await screen.findByText(/That code is not right/)).toBeVisible();
});

test('returns to sign-in after a 401', async () => {
  const api = createFakeApi();
  api.refuse('getAccount', { status: 401, code: 'unauthenticated' });

  await renderApp({ api });

  expect(await screen.findByText('Your session has ended. Please sign in again.')).toBeVisible();
});
