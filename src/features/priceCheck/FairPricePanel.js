import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/feedback/Notice';
import { MenuRow } from '../../components/Menu';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { VerdictBadge } from '../listings/VerdictBadge';
import { MarketInsights } from './MarketInsights';
import { PlusBadge } from './PlusBadge';
import { PriceScale } from './PriceScale';
import { useRateFormatter } from './useRateFormatter';

const RATIO_FORMAT = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

function SimilarSizeMedian({ sizeBand, formatRate }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { minAreaM2, maxAreaM2, medianColdPerM2 } = sizeBand;

  function formatSizeBand() {
    if (maxAreaM2 === null) return t('priceCheck.sizeFrom', { area: formatArea(minAreaM2) });
    if (minAreaM2 === 0) return t('priceCheck.sizeBelow', { area: formatArea(maxAreaM2) });
    return t('priceCheck.sizeBetween', { minArea: minAreaM2, maxArea: formatArea(maxAreaM2) });
  }

  return (
    <View accessible className="flex-row items-center gap-gap rounded-control bg-input p-gap">
      <View className="flex-1">
        <Text weight="medium">{t('priceCheck.similarSize')}</Text>
        <Text variant="caption" color="muted-strong">
          {formatSizeBand()}
        </Text>
      </View>
      <Text weight="medium">{formatRate(medianColdPerM2)}</Text>
    </View>
  );
}

function MedianComparison({ fairPrice, city, formatRate }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <Text color="muted-strong">
        {t('priceCheck.comparison', {
          ratio: formatNumber(fairPrice.ratio, RATIO_FORMAT),
          median: formatRate(fairPrice.medianColdPerM2),
          city,
        })}
      </Text>
      <PriceScale fairPrice={fairPrice} rateText={formatRate(fairPrice.coldRentPerM2)} />
      {fairPrice.similarSize && (
        <SimilarSizeMedian sizeBand={fairPrice.similarSize} formatRate={formatRate} />
      )}
      <Text variant="caption" color="muted">
        {t('priceCheck.basis', {
          sampleSize: formatNumber(fairPrice.sampleSize),
          dayCount: fairPrice.sampleWindowDays,
        })}
      </Text>
    </>
  );
}

/** `onUnlockInsights` is passed for a seeker, who also gets the warning about a low rent. */
export function FairPricePanel({ offer, onUnlockInsights }) {
  const { t } = useTranslation();
  const { fairPrice, localizedCity: city } = offer;
  const formatRate = useRateFormatter(offer.currency);
  const hasMedian = fairPrice.medianColdPerM2 !== null;
  const isLocked = hasMedian && !fairPrice.marketInsights && Boolean(onUnlockInsights);
  return (
    <Card>
      <View className="gap-gap p-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="heading">
            {t('priceCheck.title')}
          </Text>
          <VerdictBadge verdict={fairPrice.verdict} />
        </View>
        {fairPrice.verdict === 'unusually_low' && onUnlockInsights && (
          <Notice tone="warning" message={t('priceCheck.lowRentWarning')} />
        )}
        {hasMedian ? (
          <MedianComparison fairPrice={fairPrice} city={city} formatRate={formatRate} />
        ) : (
          <Text color="muted-strong">
            {t('priceCheck.noMedian', { city, rate: formatRate(fairPrice.coldRentPerM2) })}
          </Text>
        )}
      </View>
      {(isLocked || fairPrice.marketInsights) && <Divider />}
      {fairPrice.marketInsights && (
        <MarketInsights insights={fairPrice.marketInsights} formatRate={formatRate} />
      )}
      {isLocked && (
        <MenuRow
          icon="chart-bar"
          title={t('priceCheck.insights.title')}
          description={t('priceCheck.insights.locked')}
          trailing={<PlusBadge isLocked />}
          onPress={onUnlockInsights}
        />
      )}
    </Card>
  );
}
