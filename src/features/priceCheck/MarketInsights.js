import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { PlusBadge } from './PlusBadge';

function DistributionChart({ distribution, listingBinIndex, formatRate }) {
  const { t } = useTranslation();
  const maxCount = Math.max(...distribution.map((bin) => bin.count), 1);
  const minRate = formatRate(distribution[0].minPerM2);
  const maxRate = formatRate(distribution.at(-1).maxPerM2);
  return (
    <View
      accessible
      role="img"
      aria-label={t('priceCheck.insights.chart', { minRate, maxRate })}
      className="gap-1.5"
    >
      <View className="h-16 flex-row items-end gap-1">
        {distribution.map((bin, index) => (
          <View
            key={bin.minPerM2}
            className={clsx(
              'min-h-1 flex-1 rounded-t',
              index === listingBinIndex ? 'bg-brand' : 'bg-border',
            )}
            style={{ height: `${(100 * bin.count) / maxCount}%` }}
          />
        ))}
      </View>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" color="muted">
          {minRate}
        </Text>
        <View className="shrink flex-row items-center gap-1">
          <View className="size-2 rounded-sm bg-brand" />
          <Text variant="caption" weight="medium" className="shrink">
            {t('priceCheck.insights.thisHome')}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {maxRate}
        </Text>
      </View>
    </View>
  );
}

export function MarketInsights({ insights, formatRate }) {
  const { t } = useTranslation();
  const { p25, p75, distribution, listingBinIndex } = insights;
  return (
    <View className="gap-gap p-3.5">
      <View className="flex-row items-center gap-2">
        <Text weight="medium" className="flex-1">
          {t('priceCheck.insights.range', { minRate: formatRate(p25), maxRate: formatRate(p75) })}
        </Text>
        <PlusBadge />
      </View>
      <DistributionChart
        distribution={distribution}
        listingBinIndex={listingBinIndex}
        formatRate={formatRate}
      />
    </View>
  );
}
