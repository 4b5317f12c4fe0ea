import { clsx } from 'clsx';
import { View } from 'react-native';

import { tones } from '../styles/tones';
import { Icon } from './Icon';

export function IconBox({ icon, tone = 'brand' }) {
  const { color, fillClassName } = tones[tone];
  return (
    <View className={clsx('size-10 items-center justify-center rounded-control', fillClassName)}>
      <Icon name={icon} color={color} />
    </View>
  );
}
