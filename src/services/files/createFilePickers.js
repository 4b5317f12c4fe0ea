import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { convertToJpeg } from './convertToJpeg';

const DEFAULT_IMAGE_NAME = 'photo.jpg';

/**
 * Builds the camera, photo library and file pickers.
 *
 * Each resolves to `{status: 'picked' | 'cancelled' | 'denied', files}`, where a file is
 * `{uri, name, mimeType, sizeBytes, formPart}` and every image is a JPEG. Each rejects if a picked
 * image cannot be decoded.
 *
 * @param readUploadFields Resolves `{uri, name, mimeType}` to `{sizeBytes, formPart}`, where
 *   `formPart` is the value that this platform's `FormData.append` takes.
 */
export function createFilePickers({ readUploadFields }) {
  async function toPickResult({ canceled, assets }, prepareAsset) {
    if (canceled) {
      return { status: 'cancelled', files: [] };
    }
    const files = [];
    // Sequential, because one decoded camera image can take 200 MB of memory.
    for (const asset of assets) {
      const file = await prepareAsset(asset);
      files.push({ ...file, ...(await readUploadFields(file)) });
    }
    return { status: 'picked', files };
  }

  async function takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied', files: [] };
    }
    return toPickResult(await launchCameraAsync(), prepareImage);
  }

  // The system's photo picker runs outside the app, so it needs no permission.
  async function pickImages({ limit }) {
    const result = await launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    // Pickers on older Android versions ignore `selectionLimit`.
    return toPickResult({ ...result, assets: result.assets?.slice(0, limit) }, prepareImage);
  }

  async function pickFiles({ mimeTypes, isMultiple = false }) {
    const result = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    return toPickResult(result, prepareDocument);
  }

  return { takePhoto, pickImages, pickFiles };
}

// Always re-encodes, because the picker can return HEIC bytes under a `.jpg` name.
async function prepareImage({ uri, fileName }) {
  return {
    uri: await convertToJpeg(uri),
    name: fileName ? `${fileName.replace(/\.\w+$/, '')}.jpg` : DEFAULT_IMAGE_NAME,
    mimeType: 'image/jpeg',
  };
}

function prepareDocument({ uri, name, mimeType = 'application/octet-stream' }) {
  return mimeType.startsWith('image/')
    ? prepareImage({ uri, fileName: name })
    : { uri, name, mimeType };
}
