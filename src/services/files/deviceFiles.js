import { File } from 'expo-file-system';

import { createFilePickers } from './createFilePickers';
import { clearCache, downloadFile, openRemoteFile } from './fileCache';

function readUploadFields({ uri, name, mimeType }) {
  return { sizeBytes: new File(uri).size, formPart: { uri, name, type: mimeType } };
}

export const deviceFiles = {
  ...createFilePickers({ readUploadFields }),
  downloadFile,
  openRemoteFile,
  clearCache,
};
