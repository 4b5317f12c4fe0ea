import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { colors, fontFamilies, typeScale } from '../styles/tokens';
import { useDirection } from './Direction';
import { Icon } from './Icon';
import { MAX_FONT_SIZE_MULTIPLIER, Text } from './Text';

const inputStyle = {
  fontSize: typeScale.label.fontSize,
  fontFamily: fontFamilies.regular,
  color: colors.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export function getControlClassName({ isInvalid, isFocused }) {
  const restingBorder = isFocused ? 'border-text' : 'border-border';
  return clsx(
    'min-h-control flex-row items-center gap-2 rounded-control border bg-surface px-3.5',
    isInvalid ? 'border-danger' : restingBorder,
  );
}

/** A styled text input outside a form. `label` is its accessibility label. */
export function Input({
  label,
  icon,
  unit,
  isInvalid,
  multiline,
  onBlur,
  className,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  // An input aligns physically, whatever the layout direction.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View className={clsx(getControlClassName({ isInvalid, isFocused }), className)}>
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.action}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        className="min-w-0 flex-1 self-stretch px-0 py-gap"
        style={[inputStyle, { textAlign }]}
        {...inputProps}
      />
      {unit && <Text color="muted">{unit}</Text>}
    </View>
  );
}
