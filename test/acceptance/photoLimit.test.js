import { screen } from '@testing-library/react-native';

import { createPhotoFields } from '../fixtures/ownListings';
import { pickPhotos, pressButton, renderListingForm, typeInto } from '../listerSteps';

test('acceptance check 10: the 11th photo of a free lister is blocked with an upgrade prompt', async () => {
  const { services } = await renderListingForm(createPhotoFields(10));

  await pressButton('Add photos');

  expect(await screen.findByText('Photo limit reached')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See Bleibe Plus' })).toBeOnTheScreen();
  expect(services.files.pickImages).not.toHaveBeenCalled();
});

test('returns from the purchase to the intact form, which takes the 11th photo', async () => {
  await renderListingForm(createPhotoFields(10));
  await typeInto('Cold rent', '950');
  await pressButton('Add photos');

  await pressButton('See Bleibe Plus');
  await pressButton('Continue for €9.99 a month');
  await screen.findByText('Welcome to Plus');
  await pressButton('Continue');
  await pickPhotos();

  expect(await screen.findByRole('button', { name: 'Photo 11 of 11' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Cold rent')).toHaveDisplayValue('950');
});
