import { createFilePickers } from '../../../src/services/files/createFilePickers';

const downloadUrls = [];

async function readUploadFields({ uri, name, mimeType }) {
  const blob = await (await fetch(uri)).blob();
  return { sizeBytes: blob.size, formPart: new File([blob], name, { type: mimeType }) };
}

async function downloadFile({ url, token }) {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  const uri = URL.createObjectURL(await response.blob());
  downloadUrls.push(uri);
  return { uri, delete: () => URL.revokeObjectURL(uri) };
}

async function openRemoteFile({ url, token, fileName }) {
  const { uri } = await downloadFile({ url, token });
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function clearCache() {
  downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

export const browserFiles = {
  ...createFilePickers({ readUploadFields }),
  downloadFile,
  openRemoteFile,
  clearCache,
};
