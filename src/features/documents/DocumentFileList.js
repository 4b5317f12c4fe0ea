import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { colors } from '../../styles/tokens';
import { PDF_MIME_TYPE } from './documentKinds';
import { useDeleteDocument } from './documentMutations';
import { useDocumentLabels } from './useDocumentLabels';
import { useDocumentViewer } from './useDocumentViewer';

/** The user's own files of one kind, to view or delete. */
export function DocumentFileList({ documents }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatDate, joinParts } = useFormatters();
  const { getDocumentLabel, formatFileDetails } = useDocumentLabels();
  const { openDocument, viewer, openingId, error } = useDocumentViewer({ hasInlineError: true });
  const deletion = useDeleteDocument();
  const dialog = useDisclosure();
  const [documentIdToDelete, setDocumentIdToDelete] = useState(null);

  function askToDelete(documentId) {
    deletion.reset();
    setDocumentIdToDelete(documentId);
    dialog.open();
  }

  function renderRow(document) {
    const name = getDocumentLabel(document, documents);
    return (
      <MenuRow
        key={document.id}
        icon={document.mime === PDF_MIME_TYPE ? 'file-document-outline' : 'file-image-outline'}
        tone="success"
        title={name}
        description={joinParts([formatFileDetails(document), formatDate(document.uploadedAt)])}
        isDisabled={!isOnline}
        onPress={() => openDocument(document)}
        trailing={openingId === document.id && <ActivityIndicator color={colors.brand} />}
        action={
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('documents.delete', { name })}
            isDisabled={!isOnline}
            onPress={() => askToDelete(document.id)}
          />
        }
      />
    );
  }

  return (
    <>
      {documents.length > 0 && <MenuGroup>{documents.map(renderRow)}</MenuGroup>}
      <ErrorNotice error={error} />
      {viewer}
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title={t('documents.deleteTitle')}
        message={t('documents.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(documentIdToDelete, { onSuccess: dialog.close })}
        onClose={dialog.close}
      />
    </>
  );
}
