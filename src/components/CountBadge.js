import { clsx } from 'clsx';
import { View } from 'react-native';

import { DirectionView } from './Direction';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Hidden from screen readers: the control that carries it names the count in its label. */
export function CountBadge({ count, className }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'min-w-5 items-center rounded-full border-2 border-surface bg-action px-1 py-px',
        className,
      )}
    >
      {/* The taller line of right-to-left text would stretch the circle. */}
      <DirectionView direction="ltr">
        <Text variant="tab" color="surface" maxFontSizeMultiplier={1}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </DirectionView>
    </View>
  );
}
