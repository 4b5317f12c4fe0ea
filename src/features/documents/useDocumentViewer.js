import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ApiError } from '../../api/ApiError';
import { useServices } from '../../services/ServicesContext';
import { selectToken } from '../session/sessionSlice';
import { PDF_MIME_TYPE } from './documentKinds';
import { useDocumentLabels } from './useDocumentLabels';

/**
 * Opens a JPEG in the image viewer and a PDF in the system's viewer. Render the returned `viewer`.
 * `openingId` is the id of the document being downloaded. A failure shows as a toast; with
 * `hasInlineError` the caller shows `error`.
 */
export function useDocumentViewer({ hasInlineError = false } = {}) {
  const { t } = useTranslation();
  const { apiUrl, files, ImageViewer } = useServices();
  const token = useSelector(selectToken);
  const { getKindLabel } = useDocumentLabels();
  const [imageFile, setImageFile] = useState(null);

  async function showDocument({ id, url, kind, mime }) {
    const request = { url: apiUrl + url, token };
    if (mime === PDF_MIME_TYPE) {
      const fileName = `${getKindLabel(kind)}.pdf`;
      await files.openRemoteFile({ ...request, fileName, mimeType: mime });
    } else {
      // Android's image loader would keep a remote image in its disk cache beyond sign-out.
      setImageFile(await files.downloadFile({ ...request, fileName: `document-${id}.jpg` }));
    }
  }

  const download = useMutation({
    mutationFn: (document) =>
      showDocument(document).catch(({ message }) => {
        throw new ApiError({ code: 'document_not_opened', message });
      }),
    meta: { hasInlineError },
  });

  function openDocument(document) {
    if (!download.isPending) download.mutate(document);
  }

  function closeImage() {
    setImageFile(null);
    imageFile.delete();
  }

  const viewer = imageFile && (
    <ImageViewer
      images={[{ uri: imageFile.uri }]}
      index={0}
      isVisible
      onClose={closeImage}
      closeLabel={t('common.close')}
    />
  );
  const openingId = download.isPending ? download.variables.id : null;
  return { openDocument, viewer, openingId, error: download.error };
}
