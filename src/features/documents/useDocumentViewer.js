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
 * `openingId` is the id of the PDF being downloaded. A failure shows as a toast; with
 * `hasInlineError` the caller shows `error`.
 */
export function useDocumentViewer({ hasInlineError = false } = {}) {
  const { t } = useTranslation();
  const { apiUrl, files, ImageViewer } = useServices();
  const token = useSelector(selectToken);
  const { getKindLabel } = useDocumentLabels();
  const [imageUrl, setImageUrl] = useState(null);

  async function openPdf({ url, kind, mime }) {
    const fileName = `${getKindLabel(kind)}.pdf`;
    try {
      await files.openRemoteFile({ url: apiUrl + url, token, fileName, mimeType: mime });
    } catch (error) {
      throw new ApiError({ code: 'document_not_opened', message: error.message });
    }
  }

  const download = useMutation({ mutationFn: openPdf, meta: { hasInlineError } });

  function openDocument(document) {
    if (download.isPending) return;
    if (document.mime === PDF_MIME_TYPE) download.mutate(document);
    else setImageUrl(apiUrl + document.url);
  }

  // `reload` bypasses the image cache, so that the server checks access each time.
  const image = { uri: imageUrl, headers: { Authorization: `Bearer ${token}` }, cache: 'reload' };
  const viewer = imageUrl && (
    <ImageViewer
      images={[image]}
      index={0}
      isVisible
      onClose={() => setImageUrl(null)}
      closeLabel={t('common.close')}
    />
  );
  const openingId = download.isPending ? download.variables.id : null;
  return { openDocument, viewer, openingId, error: download.error };
}
