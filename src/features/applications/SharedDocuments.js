import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MenuGroup, MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { colors } from '../../styles/tokens';
import { DOCUMENT_ICONS } from '../documents/documentKinds';
import { useDocumentLabels } from '../documents/useDocumentLabels';
import { useDocumentViewer } from '../documents/useDocumentViewer';

function useAccessText({ hasDocumentAccess, sharedDocuments, documentAccessEndsAt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!hasDocumentAccess) return t('applications.documents.accessEnded');
  if (sharedDocuments.length === 0) return t('applications.documents.none');
  return t('applications.documents.sharedUntil', { date: formatDate(documentAccessEndsAt) });
}

/** The documents that the lister can open. `children` follow the list. */
export function SharedDocuments({ application, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { getDocumentLabel, formatFileDetails } = useDocumentLabels();
  const { openDocument, openingId, viewer } = useDocumentViewer();
  const accessText = useAccessText(application);
  const documents = application.sharedDocuments;
  return (
    <Section title={t('applications.documents.title')}>
      {documents.length > 0 && (
        <MenuGroup>
          {documents.map((document) => (
            <MenuRow
              key={document.id}
              icon={DOCUMENT_ICONS[document.kind]}
              title={getDocumentLabel(document, documents)}
              description={formatFileDetails(document)}
              trailing={
                openingId === document.id ? <ActivityIndicator color={colors.brand} /> : undefined
              }
              isDisabled={!isOnline}
              onPress={() => openDocument(document)}
            />
          ))}
        </MenuGroup>
      )}
      <Text color="muted">{accessText}</Text>
      {children}
      {viewer}
    </Section>
  );
}
