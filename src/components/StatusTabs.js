import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';

/** @param {{ options: { value: string, label: string, count?: number }[] }} props */
export function StatusTabs({ options, value, onChange }) {
  return (
    <View role="tablist" className="pt-2">
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            variant="solid"
            label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
