import { View } from 'react-native';

import { IconBox } from '../../components/IconBox';
import { Text } from '../../components/Text';

const ICONS_BY_TONE = {
  success: 'check',
  warning: 'alert-outline',
  danger: 'alert-outline',
  info: 'information-outline',
  neutral: 'help',
};

export function CheckRow({ tone, title, description }) {
  return (
    <View accessible className="flex-row gap-gap p-3.5">
      <IconBox icon={ICONS_BY_TONE[tone]} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text color="muted">{description}</Text>
      </View>
    </View>
  );
}
