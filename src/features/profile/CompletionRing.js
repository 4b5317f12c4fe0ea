import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { colors } from '../../styles/tokens';

const SIZE = 64;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function CompletionRing({ percentage }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('profile.completeness')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="size-16 items-center justify-center"
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.input} />
        <Circle
          {...circleProps}
          stroke={percentage === 100 ? colors['success-mark'] : colors.brand}
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - percentage / 100)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text weight="bold" maxFontSizeMultiplier={1}>
        {formatNumber(percentage / 100, { style: 'percent' })}
      </Text>
    </View>
  );
}
