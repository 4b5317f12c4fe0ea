import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

/** @param {{ options: { value: unknown, label: string }[] }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-input p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-touch min-w-touch flex-auto items-center justify-center rounded-control border px-1.5 active:opacity-60',
              isSelected ? 'border-border-strong bg-surface' : 'border-transparent',
            )}
          >
            <Text
              weight="medium"
              color={isSelected ? 'text' : 'muted-strong'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
