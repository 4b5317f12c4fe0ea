import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { PDF_MIME_TYPE } from './documentKinds';

export function useDocumentLabels() {
  const { t } = useTranslation();
  const { formatFileSize, joinParts } = useFormatters();

  function getKindLabel(kind) {
    return t(`documents.kinds.${kind}`);
  }

  /** Numbers the label, as in "Proof of income 2", when `documents` has several of the kind. */
  function getDocumentLabel(document, documents) {
    const ids = documents.filter(({ kind }) => kind === document.kind).map(({ id }) => id);
    const label = getKindLabel(document.kind);
    return ids.length > 1 ? `${label} ${ids.indexOf(document.id) + 1}` : label;
  }

  function formatFileDetails({ mime, sizeBytes }) {
    return joinParts([mime === PDF_MIME_TYPE ? 'PDF' : 'JPEG', formatFileSize(sizeBytes)]);
  }

  return { getKindLabel, getDocumentLabel, formatFileDetails };
}
