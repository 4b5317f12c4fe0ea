import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, shadows } from '../../styles/tokens';
import { DirectionView } from '../Direction';
import { Icon } from '../Icon';

const WINDOW_POSITIONS = [
  [39, 68],
  [53, 68],
  [39, 86],
  [53, 86],
  [135, 62],
  [149, 62],
  [135, 80],
  [149, 80],
];

/** A street of houses, with `icon` on a badge that names the situation. */
export function Illustration({ icon }) {
  return (
    <DirectionView direction="ltr" aria-hidden>
      <Svg width={200} height={132} viewBox="0 0 200 132">
        <Circle cx={100} cy={66} r={64} fill={colors['brand-tint']} />
        <Path d="M31 118V58l19-14 19 14v60Z" fill={colors['brand-soft']} />
        <Rect x={127} y={50} width={38} height={68} rx={3} fill={colors['brand-soft']} />
        {WINDOW_POSITIONS.map(([x, y]) => (
          <Rect key={`${x},${y}`} x={x} y={y} width={8} height={10} rx={2} fill={colors.surface} />
        ))}
        <Path d="M98 28 64 58v60h23V97a11 11 0 0 1 22 0v21h23V58Z" fill={colors.brand} />
        <Circle cx={98} cy={62} r={7} fill={colors.surface} />
        <Rect x={17} y={104} width={2} height={14} fill={colors['border-strong']} />
        <Circle cx={18} cy={98} r={10} fill={colors['scale-fair']} />
        <Rect x={4} y={117} width={192} height={3} rx={1.5} fill={colors.border} />
      </Svg>
      <View
        className="absolute bottom-0 end-3 size-12 items-center justify-center rounded-full bg-surface"
        style={shadows.raised}
      >
        <Icon name={icon} size="large" color="action" />
      </View>
    </DirectionView>
  );
}
