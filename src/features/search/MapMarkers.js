import { clsx } from 'clsx';
import { View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { tones } from '../../styles/tones';
import { VERDICT_APPEARANCES } from '../listings/VerdictBadge';

const MAX_FONT_SIZE_MULTIPLIER = 1.3;
const SELECTED_TONE = { color: 'surface', fillClassName: 'bg-text' };

/**
 * The rent and verdict of the cheapest listing at a point. The padding enlarges the tap target and
 * holds the count, because Android clips a marker to its box.
 */
export function PriceMarker({ price, verdict, count, isSelected }) {
  const { tone, icon } = VERDICT_APPEARANCES[verdict];
  const { color, fillClassName } = isSelected ? SELECTED_TONE : tones[tone];
  return (
    <View className="p-2.5">
      <View
        className={clsx(
          'flex-row items-center gap-0.5 rounded-full border border-muted py-1 pe-2 ps-1.5',
          fillClassName,
        )}
      >
        <Icon name={icon} size="small" color={color} />
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          weight="bold"
          color={color}
        >
          {price}
        </Text>
      </View>
      <CountBadge count={count > 1 ? count : 0} className="absolute top-0 end-0" />
    </View>
  );
}

export function ClusterMarker({ countText }) {
  return (
    <View className="rounded-full bg-brand/25 p-1">
      <View className="min-h-9 min-w-9 items-center justify-center rounded-full border-2 border-surface bg-action px-1.5">
        <Text weight="bold" color="surface" maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
          {countText}
        </Text>
      </View>
    </View>
  );
}
