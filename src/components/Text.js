import { Text as NativeText } from 'react-native';

import { colors, fontFamilies, typeScale } from '../styles/tokens';
import { useDirection } from './Direction';

const DEFAULT_WEIGHTS = {
  display: 'bold',
  title: 'bold',
  heading: 'bold',
  label: 'medium',
  body: 'regular',
  caption: 'regular',
  tab: 'medium',
};

// A phone clips text at its last line's box, and Rubik's bold Arabic letters need this much.
const ARABIC_LINE_HEIGHT_RATIO = 1.55;

export const MAX_FONT_SIZE_MULTIPLIER = 2;

/**
 * @param {object} props
 * @param {keyof typeof typeScale} [props.variant]
 * @param {keyof typeof fontFamilies} [props.weight]
 * @param {keyof typeof colors} [props.color]
 */
export function Text({ variant = 'body', weight, color = 'text', style, ...textProps }) {
  const direction = useDirection();
  const { fontSize, lineHeight } = typeScale[variant];
  const textStyle = {
    fontSize,
    lineHeight: direction === 'rtl' ? Math.ceil(fontSize * ARABIC_LINE_HEIGHT_RATIO) : lineHeight,
    fontFamily: fontFamilies[weight ?? DEFAULT_WEIGHTS[variant]],
    color: colors[color],
    writingDirection: direction,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
