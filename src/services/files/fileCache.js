import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// Expo's pickers and its image manipulator keep their copies of a user's files in these.
const UPLOAD_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

const ANDROID_VIEWABLE_MIME_TYPES = ['application/pdf', 'image/jpeg'];
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/**
 * Downloads `url` with the session's `token`. Resolves to a file with `uri` and `delete()`, and
 * rejects if the server refuses.
 */
export async function downloadFile({ url, token, fileName }) {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const destination = new File(directory, fileName.replace(/[/\\:*?"<>|#%[\]]/g, '_'));
  return File.downloadFileAsync(url, destination, {
    headers: { Authorization: `Bearer ${token}` },
    idempotent: true,
  });
}

/**
 * Downloads a file and shows it in the system's viewer or share sheet. iOS takes the type from the
 * extension of `fileName`.
 */
export async function openRemoteFile({ url, token, fileName, mimeType }) {
  const file = await downloadFile({ url, token, fileName });

  // Android's share sheet lists only apps that send a file, not those that display it.
  if (Platform.OS === 'android' && ANDROID_VIEWABLE_MIME_TYPES.includes(mimeType)) {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } else {
    await shareAsync(file.uri, { mimeType });
  }
}

/** Deletes the downloaded files and the local copies of uploaded ones. */
export async function clearCache() {
  for (const directoryName of [DOWNLOAD_DIRECTORY_NAME, ...UPLOAD_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) {
      directory.delete();
    }
  }
}
