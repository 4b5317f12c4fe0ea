import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { GermanTerm } from '../glossary/GermanTerm';
import { FileSourceSheet } from '../uploads/FileSourceSheet';
import { DocumentFileList } from './DocumentFileList';
import { useDocumentLabels } from './useDocumentLabels';

const MAX_PICKED_FILE_COUNT = 10;

/** Explains one kind of document, lists its files and adds more. */
export function DocumentSheet({ kind, documents, ...sheetProps }) {
  const { t } = useTranslation();
  const { getKindLabel } = useDocumentLabels();
  return (
    <FileSourceSheet
      title={getKindLabel(kind)}
      mediaKind="document"
      limit={MAX_PICKED_FILE_COUNT}
      {...sheetProps}
    >
      <Text color="muted-strong">{t(`documents.explanations.${kind}`)}</Text>
      {kind === 'credit' && (
        <View className="items-start">
          <GermanTerm term="SCHUFA" />
        </View>
      )}
      <DocumentFileList documents={documents.filter((document) => document.kind === kind)} />
      <View className="flex-row gap-1.5">
        <Icon name="lock-outline" size="small" color="muted" />
        <Text variant="caption" color="muted" className="flex-1">
          {t('documents.privacy')}
        </Text>
      </View>
    </FileSourceSheet>
  );
}
