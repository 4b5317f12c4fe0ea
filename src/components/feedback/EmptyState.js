import { View } from 'react-native';

import { Button } from '../Button';
import { Text } from '../Text';
import { Illustration } from './Illustration';

export function EmptyState({ icon, title, message, actionLabel, onAction }) {
  return (
    <View className="items-center gap-4 px-8 py-12">
      <Illustration icon={icon} />
      <View className="gap-1.5">
        {title && (
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular" color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {onAction && <Button label={actionLabel} onPress={onAction} />}
    </View>
  );
}
