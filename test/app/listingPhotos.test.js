import { screen } from '@testing-library/react-native';

import { createPickedFile } from '../fakeServices';
import { createAccount } from '../fixtures/account';
import { createPhotoFields } from '../fixtures/ownListings';
import { navigateTo } from '../renderApp';
import { pressButton } from '../steps/controls';
import { pickPhotos, renderListingForm } from '../steps/lister';
import { waitUntilStored } from '../steps/storage';

async function savePhotoRefs(api) {
  await pressButton('Save draft');
  await screen.findByText('Draft saved.');
  return api.state.listings[0].photoRefs;
}

test('adds several picked photos in their order', async () => {
  const { api, services } = await renderListingForm(createPhotoFields(1));
  const files = ['a.jpg', 'b.jpg'].map((name) => createPickedFile({ name }));
  services.files.pickImages.mockResolvedValueOnce({ status: 'picked', files });

  await pickPhotos();
  await screen.findByRole('button', { name: 'Photo 3 of 3' });

  expect(await savePhotoRefs(api)).toEqual(['photo-1', 'file-1', 'file-2']);
});

test('makes the chosen photo the cover', async () => {
  const { api } = await renderListingForm(createPhotoFields(3));

  await pressButton('Photo 3 of 3');
  await pressButton('Use as cover');

  expect(await savePhotoRefs(api)).toEqual(['photo-3', 'photo-1', 'photo-2']);
});

test('moves a photo later', async () => {
  const { api } = await renderListingForm(createPhotoFields(3));

  await pressButton('Photo 1 of 3');
  await pressButton('Move later');
  await pressButton('Close');

  expect(await savePhotoRefs(api)).toEqual(['photo-2', 'photo-1', 'photo-3']);
});

test('puts a removed photo back on undo', async () => {
  const { api } = await renderListingForm(createPhotoFields(3));
  await pressButton('Remove photo 2');
  await screen.findByText('2 of 10');

  await pressButton('Undo');

  expect(await savePhotoRefs(api)).toEqual(['photo-1', 'photo-2', 'photo-3']);
});

test('shows the progress of an upload, and waits for it before submitting', async () => {
  const { api } = await renderListingForm();
  api.hold('createMedia');

  await pickPhotos();

  expect(await screen.findByRole('progressbar', { name: 'Uploading photo.jpg' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
});

test('retries a failed upload', async () => {
  const { api } = await renderListingForm(createPhotoFields(1));
  const restoreHandler = api.refuse('createMedia', { status: 500, code: 'server_error' });
  await pickPhotos();
  await screen.findByText('photo.jpg was not uploaded');

  restoreHandler();
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('keeps a photo whose upload ends after the form was left', async () => {
  const { api } = await renderListingForm(createPhotoFields(1));
  const finishUpload = api.hold('createMedia');
  await pickPhotos();
  await screen.findByText('Uploading photo.jpg');
  await navigateTo('MyListings');

  await finishUpload();
  await pressButton('Continue editing');

  expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  expect(screen.queryByText(/Photos to add again/)).toBeNull();
});

test('reports an upload that a restart has interrupted', async () => {
  const { api, restartApp } = await renderListingForm(createPhotoFields(1));
  api.hold('createMedia');
  await pickPhotos();
  await waitUntilStored(/"unfinishedUploadCount":1/);

  await restartApp();
  await navigateTo('ListingForm', { listingId: '1' });

  expect(await screen.findByText(/Photos to add again: 1/)).toBeOnTheScreen();
});

test('removes a restored upload that the server has deleted, and keeps saved photos', async () => {
  const { api } = await renderListingForm(createPhotoFields(1));
  await pickPhotos();
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  await navigateTo('MyListings');
  await pressButton('Continue editing');
  api.refuse('updateListing', { status: 400, code: 'unknown_file_ref' });

  await pressButton('Save draft');

  expect(await screen.findByText(/Please add it again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('lets a Plus lister pick up to the limit of 30', async () => {
  const account = createAccount({ plan: 'plus', photoLimit: 30 });
  const { services } = await renderListingForm(createPhotoFields(10), { account });

  await pickPhotos();
  await screen.findByText('11 of 30');

  expect(services.files.pickImages).toHaveBeenCalledWith({ limit: 20 });
});

test('keeps the photos beyond the free limit after Plus has expired', async () => {
  const { api } = await renderListingForm(createPhotoFields(12));

  expect(await screen.findByText(/you cannot add more/)).toBeOnTheScreen();
  expect(await savePhotoRefs(api)).toHaveLength(12);
});
