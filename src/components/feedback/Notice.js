import { clsx } from 'clsx';
import { View } from 'react-native';

import { tones } from '../../styles/tones';
import { Icon } from '../Icon';
import { Text } from '../Text';

const DEFAULT_ICONS = {
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline message. `children` holds its actions. */
export function Notice({ message, title, tone = 'info', icon, className, children }) {
  const { color, fillClassName } = tones[tone];
  return (
    <View className={clsx('gap-2 rounded-control px-gap py-2.5', fillClassName, className)}>
      <View accessible role="alert" aria-live="polite" className="flex-row gap-2">
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} color={color} />
        <View className="flex-1 gap-0.5">
          {title && (
            <Text weight="medium" color={color}>
              {title}
            </Text>
          )}
          <Text color={color}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
