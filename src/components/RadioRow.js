import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function RadioRow({ label, description, trailing, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-control flex-row items-center gap-gap rounded-control border px-3.5 py-2.5 active:opacity-70',
        isSelected ? 'border-action bg-brand-tint' : 'border-border bg-surface',
      )}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size="large"
        color={isSelected ? 'action' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description && (
          <Text variant="caption" color="muted-strong">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}
