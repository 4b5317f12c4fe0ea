import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QuotedText } from '../../components/QuotedText';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { SignalRow } from './SignalRow';

/** `onDecide` gets `{ report, action }`. */
export const ReportCard = memo(function ReportCard({ report, onDecide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatDateTime, joinParts } = useFormatters();
  const { listing, comment, content, reporterCount, reportedUserName } = report;
  const details = (
    <>
      <View className="gap-0.5">
        <Text role="heading" variant="label">
          {t(`reports.reasons.${report.reason}`)}
        </Text>
        <Text variant="caption" color="muted">
          {joinParts([
            reportedUserName && t('reports.about', { name: reportedUserName }),
            formatDateTime(report.createdAt),
          ])}
        </Text>
      </View>
      {reporterCount > 1 && (
        <Badge
          tone="danger"
          icon="flag"
          label={t('reports.reporterCount', { reporterCount })}
          className="self-start"
        />
      )}
      {comment && <QuotedText label={t('reports.reporterComment')} text={comment} />}
      {content && <QuotedText label={t(`reports.content.${report.subjectType}`)} text={content} />}
      {report.findings.map(({ signal }) => (
        <SignalRow key={signal} title={t(`signals.names.${signal}`)} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {report.allowedActions.map((action) => (
          <Button
            key={action}
            variant={action === 'dismiss' ? 'secondary' : 'tinted'}
            size="compact"
            label={t(`reports.decisions.${action}.button`)}
            isDisabled={!isOnline}
            onPress={() => onDecide({ report, action })}
            className="grow"
          />
        ))}
      </View>
    </>
  );
  if (!listing) return <Card className="gap-2 p-3.5">{details}</Card>;
  return (
    <ListingSummaryRow
      listing={listing}
      footer={details}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
    />
  );
});
