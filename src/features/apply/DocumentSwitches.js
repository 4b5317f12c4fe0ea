import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '../../components/SwitchRow';
import { useDocumentLabels } from '../documents/useDocumentLabels';

/** One switch per document. `onChange` takes the document's id and whether it is now shared. */
export function DocumentSwitches({ documents, sharedIds, onChange, isDisabled }) {
  const { t } = useTranslation();
  const { getDocumentLabel, formatFileDetails } = useDocumentLabels();
  return (
    <View className="gap-2">
      {documents.map((document) => (
        <SwitchRow
          key={document.id}
          label={getDocumentLabel(document, documents)}
          description={document.kind === 'id' ? t('apply.idWarning') : formatFileDetails(document)}
          value={sharedIds.includes(document.id)}
          isDisabled={isDisabled}
          onChange={(isShared) => onChange(document.id, isShared)}
        />
      ))}
    </View>
  );
}
