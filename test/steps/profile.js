import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../fixtures/account';
import { navigateTo } from '../renderApp';
import { fillField, pressButton } from './controls';

/** Opens "Work and income" from the Profile screen, changes one field and saves. */
export async function saveWorkField(label, text) {
  await pressButton(/Work and income/);
  await fillField(label, text);
  await pressButton('Save');
}

export async function signIn() {
  await navigateTo('SignIn');
  await fillField('Email address', 'seeker@example.com');
  await pressButton('Send code');
  await fillField('Six-digit code', SIGN_IN_CODE);
  await screen.findByRole('tab', { name: 'Search' });
}

export async function signOut() {
  await navigateTo('Profile');
  await pressButton(/Sign out/);
  await pressButton(/^Sign out( anyway)?$/);
  await screen.findByText('Choose your language');
}
