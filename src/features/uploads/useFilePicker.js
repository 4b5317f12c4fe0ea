import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../components/feedback/Toast';
import { useServices } from '../../services/ServicesContext';

// The pickers convert every image to JPEG.
const MIME_TYPES = { photo: ['image/*'], document: ['application/pdf', 'image/*'] };

/** Returns a function that resolves to at most `limit` files from 'camera', 'photos' or 'files'. */
export function useFilePicker({ mediaKind, limit }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const pickers = {
    camera: () => files.takePhoto(),
    photos: () => files.pickImages({ limit }),
    files: () => files.pickFiles({ mimeTypes: MIME_TYPES[mediaKind], isMultiple: limit > 1 }),
  };

  async function launchPicker(source) {
    const result = await pickers[source]();
    if (result.status !== 'denied') return result;
    const fallbackResult = await pickers.files();
    // The hint comes last, because the file picker covers toasts.
    showToast({
      message: t('uploads.accessDenied'),
      isError: true,
      actionLabel: t('uploads.openSettings'),
      onAction: () => Linking.openSettings(),
    });
    return fallbackResult;
  }

  return async function pickFiles(source) {
    try {
      return (await launchPicker(source)).files.slice(0, limit);
    } catch {
      showToast({ message: t('errors.unreadable_file'), isError: true });
      return [];
    }
  };
}
