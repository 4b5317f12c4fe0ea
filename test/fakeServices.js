import { parse } from 'date-fns/parse';
import { Image, Pressable, TextInput, View } from 'react-native';

import products from '../dev/billing/products.json';
import { PICKER_FORMATS } from '../dev/pickerFormats';
import { FakeMapView } from './fakeMapView';
import { PURCHASE_PROOF } from './fixtures/billing';

const DEVICE_POINT = { lat: 52.498765, lng: 13.412345 };

/** Builds a file as the pickers of `services.files` return it. */
export function createPickedFile({
  name = 'photo.jpg',
  mimeType = 'image/jpeg',
  sizeBytes = 240_000,
} = {}) {
  const uri = `file:///cache/${name}`;
  return { uri, name, mimeType, sizeBytes, formPart: { uri, name, type: mimeType } };
}

/** Builds the `services` prop of `App` from mock functions. Each picker returns one file. */
export function createFakeServices() {
  const document = createPickedFile({ name: 'document.pdf', mimeType: 'application/pdf' });

  return {
    apiUrl: 'https://api.bleibe.test',
    secureStore: createFakeSecureStore(),
    billing: {
      getProducts: jest.fn().mockResolvedValue(products),
      purchase: jest.fn().mockResolvedValue({ status: 'purchased', proof: PURCHASE_PROOF }),
      restore: jest.fn().mockResolvedValue([]),
    },
    calendar: { openEventForm: jest.fn().mockResolvedValue() },
    files: {
      takePhoto: jest.fn().mockResolvedValue({ status: 'picked', files: [createPickedFile()] }),
      pickImages: jest.fn().mockResolvedValue({ status: 'picked', files: [createPickedFile()] }),
      pickFiles: jest.fn().mockResolvedValue({ status: 'picked', files: [document] }),
      downloadFile: jest.fn(async ({ fileName }) => ({
        uri: `file:///cache/${fileName}`,
        delete: jest.fn(),
      })),
      openRemoteFile: jest.fn().mockResolvedValue(),
      clearCache: jest.fn().mockResolvedValue(),
    },
    DatePicker: FakeDatePicker,
    ImageViewer: FakeImageViewer,
    MapView: FakeMapView,
    location: {
      getCurrentPoint: jest.fn().mockResolvedValue({ status: 'located', point: DEVICE_POINT }),
    },
  };
}

function createFakeSecureStore() {
  const items = new Map();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
  };
}

/** Confirms when its text changes to `YYYY-MM-DD` or, in time mode, to `HH:mm`. */
function FakeDatePicker({ isVisible, mode = 'date', value, onConfirm }) {
  const confirmText = (text) => onConfirm(parse(text, PICKER_FORMATS[mode], value));
  return isVisible ? <TextInput testID="date-picker" onChangeText={confirmText} /> : null;
}

function FakeImageViewer({ images, index, isVisible, onClose, closeLabel }) {
  return isVisible ? (
    <View>
      <Image testID="image-viewer" source={images[index]} />
      <Pressable role="button" aria-label={closeLabel} onPress={onClose} />
    </View>
  ) : null;
}
