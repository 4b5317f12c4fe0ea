import { clsx } from 'clsx';
import { View } from 'react-native';

import { tones } from '../styles/tones';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status pill. In a column, pass `className="self-start"` to keep it as wide as its label. */
export function Badge({ label, icon, iconColor, tone = 'neutral', className }) {
  const { color, fillClassName } = tones[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        fillClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size="small" color={iconColor ?? color} />}
      <Text variant="caption" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
