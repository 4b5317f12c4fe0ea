import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

/** The whole row toggles. The track is drawn, because the native switch ignores `direction`. */
export function SwitchRow({ label, description, value, onChange, isDisabled = false, className }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx('min-h-touch flex-row items-center gap-gap active:opacity-70', className)}
    >
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{label}</Text>
        {description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'w-12 rounded-full p-0.5',
          value ? 'items-end bg-action' : 'items-start bg-border-strong',
          isDisabled && 'opacity-40',
        )}
      >
        <View className="size-6 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}
