import { clsx } from 'clsx';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const UNSELECTED_APPEARANCE = { className: 'border-border bg-surface', color: 'text' };

const SELECTED_APPEARANCES = {
  tinted: { className: 'border-action bg-brand-tint', color: 'action' },
  solid: { className: 'border-action bg-action', color: 'surface' },
};

/** @param {{ role?: 'button' | 'checkbox' | 'radio' | 'tab' }} props */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  variant = 'tinted',
  role = 'button',
}) {
  const { className, color } = isSelected ? SELECTED_APPEARANCES[variant] : UNSELECTED_APPEARANCE;
  const stateName = role === 'checkbox' || role === 'radio' ? 'aria-checked' : 'aria-selected';
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...{ [stateName]: isSelected }}
      onPress={() => onPress()}
      className="min-h-touch justify-center active:opacity-60"
    >
      <View
        className={clsx('flex-row items-center gap-1.5 rounded-full border px-3 py-2', className)}
      >
        {icon && <Icon name={icon} size="small" color={color} />}
        <Text weight="medium" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
      </View>
    </Pressable>
  );
}

export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
