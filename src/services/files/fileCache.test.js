import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openRemoteFile } from './fileCache';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PAYSLIP = {
  url: 'https://api.bleibe.test/documents/1/file',
  token: 'session-token',
  fileName: 'payslip.pdf',
  mimeType: 'application/pdf',
};

const downloadFile = jest
  .spyOn(File, 'downloadFileAsync')
  .mockResolvedValue({ uri: 'file:///downloaded', contentUri: 'content://downloaded' });

test('sends the session token with the download', async () => {
  await openRemoteFile(PAYSLIP);

  expect(downloadFile.mock.calls[0][2].headers).toEqual({ Authorization: 'Bearer session-token' });
});

test('keeps a file name with path separators inside the download directory', async () => {
  await openRemoteFile({ ...PAYSLIP, fileName: '../01/2027.pdf' });

  expect(downloadFile.mock.calls[0][1].uri).toMatch(/\/downloads\/\.\._01_2027\.pdf$/);
});

test('opens a PDF in a viewer on Android, and in the share sheet on iOS', async () => {
  await openRemoteFile(PAYSLIP);

  expect({ view: startActivityAsync.mock.calls[0]?.[1], share: shareAsync.mock.calls[0] }).toEqual(
    Platform.select({
      android: { view: { data: 'content://downloaded', type: 'application/pdf', flags: 1 } },
      ios: { share: ['file:///downloaded', { mimeType: 'application/pdf' }] },
    }),
  );
});

test('shares an archive', async () => {
  await openRemoteFile({ ...PAYSLIP, fileName: 'export.zip', mimeType: 'application/zip' });

  expect(shareAsync).toHaveBeenCalledWith('file:///downloaded', { mimeType: 'application/zip' });
});

test('rejects when the server refuses the download', async () => {
  downloadFile.mockRejectedValueOnce(new Error('response has status 404'));

  await expect(openRemoteFile(PAYSLIP)).rejects.toThrow('404');
});
