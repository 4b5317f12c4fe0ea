import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuGroup, MenuRow } from '../../components/Menu';
import { StepMark } from '../profile/StepMark';
import { UploadRow } from '../uploads/UploadRow';
import { DOCUMENT_ICONS, DOCUMENT_KINDS } from './documentKinds';
import { useDocumentLabels } from './useDocumentLabels';

function DocumentKindRow({ kind, documents, isMissing, isUploading, onPress }) {
  const { t } = useTranslation();
  const { getKindLabel, formatFileDetails } = useDocumentLabels();
  const isOptional = documents.length === 0 && !isMissing;

  function getDescription() {
    if (documents.length === 0) return t(`documents.hints.${kind}`);
    if (documents.length === 1) return formatFileDetails(documents[0]);
    return t('documents.fileCount', { count: documents.length });
  }

  function getStatus() {
    if (documents.length > 0) return 'done';
    return isMissing && !isUploading ? 'missing' : 'optional';
  }

  return (
    <MenuRow
      icon={DOCUMENT_ICONS[kind]}
      tone={isOptional ? 'neutral' : 'brand'}
      title={getKindLabel(kind)}
      description={getDescription()}
      trailing={<StepMark status={getStatus()} />}
      onPress={onPress}
    />
  );
}

/** One row for each kind of document, with that kind's unfinished uploads below it. */
export function DocumentMenu({ documents, missingKinds, uploadQueue, onSelectKind }) {
  return (
    <MenuGroup>
      {DOCUMENT_KINDS.map((kind) => {
        const uploads = uploadQueue.uploads.filter(({ details }) => details.kind === kind);
        return (
          <View key={kind}>
            <DocumentKindRow
              kind={kind}
              documents={documents.filter((document) => document.kind === kind)}
              isMissing={missingKinds.includes(kind)}
              isUploading={uploads.length > 0}
              onPress={() => onSelectKind(kind)}
            />
            {uploads.map((upload) => (
              <View key={upload.id} className="px-3.5 pb-2.5">
                <UploadRow
                  upload={upload}
                  onRetry={uploadQueue.retryUpload}
                  onRemove={uploadQueue.removeUpload}
                />
              </View>
            ))}
          </View>
        );
      })}
    </MenuGroup>
  );
}
