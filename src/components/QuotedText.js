import { View } from 'react-native';

import { Text } from './Text';

/** Someone's words under a label. They can be in any language, and set their own direction. */
export function QuotedText({ label, text, children }) {
  return (
    <View className="gap-0.5 rounded-control bg-page p-gap">
      <Text variant="caption" weight="medium" color="muted">
        {label}
      </Text>
      <Text selectable style={{ writingDirection: 'auto' }}>
        {text}
      </Text>
      {children}
    </View>
  );
}
