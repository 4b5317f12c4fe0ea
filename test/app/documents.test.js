import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPickedFile } from '../fakeServices';
import { navigateTo, renderApp, setNetworkConnected } from '../renderApp';
import { pressButton } from '../steps/controls';

const CREDIT_ROW_WITH_FILE = /Credit report.*PDF/;

async function addCreditReport(source = /Choose a file/) {
  await pressButton(/Credit report/);
  await pressButton(source);
}

function findProgressBar() {
  return screen.findByRole('progressbar', { name: 'Uploading document.pdf' });
}

test('adds several files to one kind', async () => {
  const { services } = await renderApp({ route: 'Profile' });
  const files = [createPickedFile({ name: 'may.jpg' }), createPickedFile({ name: 'june.jpg' })];
  services.files.pickImages.mockResolvedValueOnce({ status: 'picked', files });

  await pressButton(/Proof of income/);
  await pressButton(/Choose from photos/);

  expect(await screen.findByText('3 files')).toBeVisible();
});

test('shows the progress of an upload', async () => {
  const { api } = await renderApp({ route: 'Profile' });
  api.hold('createMedia');

  await addCreditReport();
  await findProgressBar();

  await act(() => api.getRequests('createMedia')[0].config.onUploadProgress({ progress: 0.4 }));

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toHaveAccessibleName(
    'Uploading document.pdf',
  );
});

test('finishes an upload after its screen was closed', async () => {
  const { api } = await renderApp({ route: 'CompleteProfile', params: { listingId: '1' } });
  const finishUpload = api.hold('createMedia');
  await addCreditReport();
  await findProgressBar();

  await pressButton('Back');
  await finishUpload();
  await navigateTo('Profile');

  expect(await screen.findByRole('button', { name: CREDIT_ROW_WITH_FILE })).toBeVisible();
});

test('aborts a cancelled upload', async () => {
  const { api } = await renderApp({ route: 'Profile' });
  api.hold('createMedia');
  await addCreditReport();

  await pressButton('Cancel the upload of document.pdf');

  await waitFor(() => expect(screen.queryByText('Uploading document.pdf')).toBeNull());
  expect(api.getRequests('createMedia')[0].config.signal.aborted).toBe(true);
});

test.each([
  [413, 'file_too_large', /larger than 10 MB/],
  [415, 'unsupported_file_type', /type of file is not supported/],
])('shows a %i as failed, and retries it', async (status, code, expectedMessage) => {
  const { api } = await renderApp({ route: 'Profile' });
  const restoreHandler = api.refuse('createMedia', { status, code });

  await addCreditReport();
  expect(await screen.findByText(expectedMessage)).toBeVisible();
  restoreHandler();
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: CREDIT_ROW_WITH_FILE })).toBeVisible();
});

test('refuses a file above 10 MB without sending it', async () => {
  const { api, services } = await renderApp({ route: 'Profile' });
  const files = [createPickedFile({ sizeBytes: 10_485_761 })];
  services.files.pickFiles.mockResolvedValueOnce({ status: 'picked', files });

  await addCreditReport();

  expect(await screen.findByText(/larger than 10 MB/)).toBeVisible();
  expect(api.getRequests('createMedia')).toEqual([]);
});

test('does not send a file again when only attaching it had failed', async () => {
  const { api } = await renderApp({ route: 'Profile' });
  const restoreHandler = api.refuse('createDocument', { status: 500, code: 'server_error' });
  await addCreditReport();
  await screen.findByText('document.pdf was not uploaded');

  restoreHandler();
  await pressButton('Try again');
  await screen.findByRole('button', { name: CREDIT_ROW_WITH_FILE });

  expect(api.getRequests('createMedia')).toHaveLength(1);
});

test('falls back to the file picker with a settings hint when the camera is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { services } = await renderApp({ route: 'Profile' });
  services.files.takePhoto.mockResolvedValueOnce({ status: 'denied', files: [] });

  await addCreditReport(/Take a photo/);
  await pressButton('Settings');

  expect(await screen.findByRole('button', { name: CREDIT_ROW_WITH_FILE })).toBeVisible();
  expect(openSettings).toHaveBeenCalled();
});

test('says that a picked image cannot be read', async () => {
  const { services } = await renderApp({ route: 'Profile' });
  services.files.pickImages.mockRejectedValueOnce(new Error('Decoding failed.'));

  await addCreditReport(/Choose from photos/);

  expect(await screen.findByText(/This file cannot be read/)).toBeOnTheScreen();
});

test('disables uploads offline, with a notice', async () => {
  await renderApp({ route: 'Profile' });
  await pressButton(/Credit report/);

  await setNetworkConnected(false);

  expect(await screen.findByRole('button', { name: /Choose a file/ })).toBeDisabled();
  expect(screen.getByText(/You can upload when you are back online/)).toBeOnTheScreen();
});

test('opens a PDF with the session token', async () => {
  const { services } = await renderApp({ route: 'Profile' });

  await pressButton(/Proof of income/);
  await pressButton(/Proof of income.*January/);

  await waitFor(() =>
    expect(services.files.openRemoteFile).toHaveBeenCalledWith({
      url: 'https://api.bleibe.test/documents/2/file',
      token: 'session-token',
      fileName: 'Proof of income.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

test('deletes the local copy of a JPEG when its viewer closes', async () => {
  const { services } = await renderApp({ route: 'Profile' });
  const file = { uri: 'file:///cache/document-1.jpg', delete: jest.fn() };
  services.files.downloadFile.mockResolvedValueOnce(file);
  await pressButton(/ID\s*JPEG/);
  await pressButton(/JPEG.*January/);
  expect(await screen.findByTestId('image-viewer')).toHaveProp('source', { uri: file.uri });

  await pressButton('Close');

  expect(file.delete).toHaveBeenCalled();
});

test('says that a document could not be opened', async () => {
  const { services } = await renderApp({ route: 'Profile' });
  services.files.downloadFile.mockRejectedValueOnce(new Error('Status 404.'));

  await pressButton(/ID\s*JPEG/);
  await pressButton(/JPEG.*January/);

  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

test('lowers the meter after the ID is deleted', async () => {
  await renderApp({ route: 'Profile' });

  await pressButton(/ID\s*JPEG/);
  await pressButton('Delete ID');
  await pressButton('Delete');

  expect(await screen.findByText('83%', { includeHiddenElements: true })).toBeOnTheScreen();
});
