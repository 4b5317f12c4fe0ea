import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getScalePosition, SCALE_VERDICTS } from './scalePosition';

const SEGMENT_CLASS_NAMES = {
  unusually_low: 'bg-scale-low',
  fair: 'bg-scale-fair',
  above_median: 'bg-scale-above',
  expensive: 'bg-scale-expensive',
};

/** Positions `children` with flex spacers, which mirror in a right-to-left layout. */
function Track({ fraction, className, children }) {
  return (
    <View className={clsx('flex-row', className)}>
      <View style={{ flexGrow: fraction }} />
      {children}
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

export function PriceScale({ fairPrice, rateText }) {
  const { t } = useTranslation();
  const { segmentIndex, fraction } = getScalePosition(fairPrice);
  return (
    <View
      accessible
      role="img"
      aria-label={t('priceCheck.ownRate', { rate: rateText })}
      className="gap-1"
    >
      <Track fraction={(segmentIndex + fraction) / SCALE_VERDICTS.length}>
        <View className="rounded-full bg-text px-2.5 py-1">
          <Text variant="caption" weight="medium" color="surface">
            {rateText}
          </Text>
        </View>
      </Track>
      <View className="flex-row gap-1">
        {SCALE_VERDICTS.map((verdict, index) => (
          <View key={verdict} className="flex-1 gap-1">
            <View className="h-4 justify-center">
              <View className={clsx('h-2 rounded-full', SEGMENT_CLASS_NAMES[verdict])} />
              {index === segmentIndex && (
                <Track fraction={fraction} className="absolute inset-0">
                  <View className="size-4 rounded-full border-4 border-text bg-surface" />
                </Track>
              )}
            </View>
            <Text
              variant="caption"
              weight={index === segmentIndex ? 'medium' : 'regular'}
              color={index === segmentIndex ? 'text' : 'muted'}
              className="text-center"
            >
              {t(`priceCheck.scale.${verdict}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
