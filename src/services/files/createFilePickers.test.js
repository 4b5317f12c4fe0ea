import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createFilePickers } from './createFilePickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const pickers = createFilePickers({ readUploadFields: () => ({ sizeBytes: 1000 }) });

function mockDecodedImage({ width = 800, height = 600 } = {}) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    resize: jest.fn(),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('reports a denied camera permission without opening the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickers.takePhoto()).toEqual({ status: 'denied', files: [] });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickImages({ limit: 3 })).toEqual({ status: 'cancelled', files: [] });
});

test('returns no more images than the limit', async () => {
  mockDecodedImage();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect((await pickers.pickImages({ limit: 2 })).files).toHaveLength(2);
});

test('converts a HEIC file to JPEG', async () => {
  mockDecodedImage();
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///id.HEIC', name: 'id.HEIC', mimeType: 'image/heic' }],
  });

  expect((await pickers.pickFiles({ mimeTypes: ['image/*'] })).files).toEqual([
    { uri: 'file:///converted.jpeg', name: 'id.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 },
  ]);
});

test('leaves a PDF unchanged', async () => {
  const pdf = { uri: 'file:///payslip.pdf', name: 'payslip.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ assets: [pdf] });

  expect((await pickers.pickFiles({ mimeTypes: ['application/pdf'] })).files).toEqual([
    { ...pdf, sizeBytes: 1000 },
  ]);
});

test.each([
  [8000, 6000, [[{ width: 2400 }]]],
  [3000, 4000, [[{ height: 2400 }]]],
  [2400, 1800, []],
])('limits the longer edge of a %i x %i image to 2400', async (width, height, expectedCalls) => {
  const context = mockDecodedImage({ width, height });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });

  await pickers.pickImages({ limit: 1 });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});
