import { createFilePickers } from '../../../src/services/files/createFilePickers';

const downloadUrls = [];

async function readUploadFields({ uri, name, mimeType }) {
  const blob = await (await fetch(uri)).blob();
  return { sizeBytes: blob.size, formPart: new File([blob], name, { type: mimeType }) };
}

async function openRemoteFile({ url, token, fileName }) {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  const href = URL.createObjectURL(await response.blob());
  downloadUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function clearCache() {
  downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

export const browserFiles = {
  ...createFilePickers({ readUploadFields }),
  openRemoteFile,
  clearCache,
};
