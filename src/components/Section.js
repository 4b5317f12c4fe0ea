import { View } from 'react-native';

import { Text } from './Text';

export function Section({ title, action, children }) {
  return (
    <View className="gap-gap">
      <View className="flex-row items-center gap-2 pt-1">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
