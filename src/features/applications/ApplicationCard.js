import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { ListerNote } from './ListerNote';
import { StatusBadge } from './StatusBadge';

const NOTE_LINE_COUNT = 2;

/** `footer` takes the place of the lister's note. */
export function ApplicationCard({ application, footer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, listing, listerNote, hasUnseenStatusChange } = application;
  return (
    <ListingSummaryRow
      listing={listing}
      onPress={() => navigation.navigate('ApplicationDetail', { applicationId: id })}
      badge={
        <>
          <StatusBadge application={application} />
          {hasUnseenStatusChange && <Badge tone="warning" label={t('inbox.status.sent')} />}
        </>
      }
      footer={
        footer ||
        (listerNote && (
          <ListerNote note={listerNote} role="seeker" numberOfLines={NOTE_LINE_COUNT} />
        ))
      }
    />
  );
}
