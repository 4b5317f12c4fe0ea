import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { VerdictBadge } from '../listings/VerdictBadge';

export const ReviewQueueRow = memo(function ReviewQueueRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTime, joinParts } = useFormatters();
  const submissionTime = t('dates.dateAndTime', {
    date: formatRelativeDay(item.submittedAt),
    time: formatTime(item.submittedAt),
  });
  return (
    <ListingSummaryRow
      listing={item}
      onPress={() => navigation.navigate('ReviewListing', { listingId: item.id })}
      badge={
        <>
          <VerdictBadge verdict={item.fairPrice.verdict} />
          {item.isEdit && <Badge tone="info" icon="pencil-outline" label={t('review.edited')} />}
          <Text variant="caption" color="muted" className="w-full">
            {joinParts([submissionTime, item.ownerName])}
          </Text>
        </>
      }
    />
  );
});
