import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../styles/tokens';

export function BrandMark({ size = 56 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={14} fill={colors.surface} />
      <Path
        d="M28 12 12 26v17a2 2 0 0 0 2 2h9V34a5 5 0 0 1 10 0v11h9a2 2 0 0 0 2-2V26Z"
        fill={colors.brand}
      />
    </Svg>
  );
}
