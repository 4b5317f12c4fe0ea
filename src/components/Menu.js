import { clsx } from 'clsx';
import { Children, Fragment } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { Text } from './Text';

export function MenuGroup({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/**
 * `trailing` is decoration inside the tap target, and defaults to a chevron when the row has
 * `onPress`. `action` is a separate control beside the tap target.
 */
export function MenuRow({ icon, tone, title, description, onPress, trailing, action, isDisabled }) {
  const Container = onPress ? Pressable : View;
  const pressProps = onPress && { role: 'button', disabled: isDisabled, onPress: () => onPress() };
  const chevron = onPress && !action && <Icon name="chevron-right" color="muted" />;
  return (
    <View className={clsx('flex-row items-center', isDisabled && 'opacity-40')}>
      <Container
        {...pressProps}
        className={`flex-1 flex-row items-center gap-gap px-3.5 py-2.5 ${onPress ? 'active:bg-input' : ''}`}
      >
        {icon && <IconBox icon={icon} tone={tone} />}
        <View className="min-h-10 flex-1 justify-center gap-0.5">
          <Text weight="medium">{title}</Text>
          {description && (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          )}
        </View>
        {trailing ?? chevron}
      </Container>
      {action && <View className="pe-2">{action}</View>}
    </View>
  );
}
