import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { Photo } from '../../components/Photo';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useReviewSignals } from './signalQueries';
import { FindingRows, SignalRow } from './SignalRow';

function ReusedPhoto({ photo, listingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-gap">
      <Photo photo={photo} className="size-14 rounded-control" />
      <Button
        variant="secondary"
        size="compact"
        label={t('signals.openOtherListing')}
        onPress={() => navigation.navigate('ListingDetail', { listingId })}
        className="shrink"
      />
    </View>
  );
}

function SignalList({ findings, reusedPhotos, lowRentRatio }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (findings.length + reusedPhotos.length === 0 && lowRentRatio === null) {
    return <Notice tone="neutral" icon="shield-check-outline" message={t('signals.none')} />;
  }
  return (
    <Card className="px-3.5 pb-3.5 pt-2.5">
      <Section title={t('signals.title')}>
        <FindingRows findings={findings} />
        {lowRentRatio !== null && (
          <SignalRow
            title={t('signals.lowRent', {
              percentage: formatNumber(lowRentRatio, { style: 'percent' }),
            })}
          />
        )}
        {reusedPhotos.length > 0 && (
          <SignalRow title={t('signals.reusedPhoto')}>
            {reusedPhotos.map((reusedPhoto) => (
              <ReusedPhoto key={reusedPhoto.photo.url} {...reusedPhoto} />
            ))}
          </SignalRow>
        )}
        <Text variant="caption" color="muted">
          {t('signals.advisory')}
        </Text>
      </Section>
    </Card>
  );
}

/** The advisory signals of a listing in review. */
export function ReviewSignals({ listing }) {
  const { t } = useTranslation();
  const { data: signals, error, isPaused, refetch } = useReviewSignals(listing);

  function renderContent() {
    if (signals) return <SignalList {...signals} />;
    if (isPaused) return <Notice tone="neutral" icon="wifi-off" message={t('signals.offline')} />;
    if (error) return <ErrorNotice error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton className="h-11 rounded-control" />
      </SkeletonGroup>
    );
  }

  return <View className="bg-surface px-gutter pt-gap">{renderContent()}</View>;
}
