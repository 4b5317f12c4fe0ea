import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Icon } from '../../components/Icon';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useFormatters } from '../../i18n/useFormatters';
import { useAccount } from '../account/accountQueries';
import { useProfile } from '../profile/profileQueries';
import { useProfileSummary } from '../profile/useProfileSummary';
import { DocumentSwitches } from './DocumentSwitches';
import { useDocumentSharing } from './useDocumentSharing';

function ProfileRow({ onPress }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { formatIncome, formatHousehold } = useProfileSummary();
  const displayName = useAccount().data?.displayName;
  const profile = useProfile().data;
  return (
    <MenuRow
      icon="account-outline"
      title={displayName ? joinParts([displayName, profile?.occupation]) : t('tabs.Profile')}
      description={profile && joinParts([formatIncome(profile), formatHousehold(profile)])}
      onPress={onPress}
    />
  );
}

function DocumentsRow({ listingId }) {
  const { t } = useTranslation();
  const { documentsQuery, sharedIds, setShared } = useDocumentSharing(listingId);
  const [isExpanded, setIsExpanded] = useState(false);
  const documents = documentsQuery.data;

  if (!documents && documentsQuery.isError) {
    return <ErrorNotice error={documentsQuery.error} onRetry={documentsQuery.refetch} />;
  }
  if (!documents) return <MenuRow icon="paperclip" title={t('common.loading')} />;
  const isIdShared = documents.some(({ id, kind }) => kind === 'id' && sharedIds.includes(id));
  return (
    <>
      <MenuRow
        icon="paperclip"
        title={t('apply.sharedDocuments', {
          sharedCount: sharedIds.length,
          totalCount: documents.length,
        })}
        description={isIdShared ? t('apply.idShared') : t('apply.idPrivate')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="px-3.5 pb-gap pt-1">
          <DocumentSwitches documents={documents} sharedIds={sharedIds} onChange={setShared} />
        </View>
      )}
    </>
  );
}

/** What the lister receives beside the letter. */
export function ApplicantSummary({ listingId, onEditProfile }) {
  return (
    <MenuGroup>
      <ProfileRow onPress={onEditProfile} />
      <DocumentsRow listingId={listingId} />
    </MenuGroup>
  );
}
