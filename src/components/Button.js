import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import { useSinglePress } from '../hooks/useSinglePress';
import { colors } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-action', color: 'surface' },
  secondary: { className: 'border border-border bg-surface', color: 'text' },
  tinted: { className: 'bg-brand-tint', color: 'action' },
  link: { className: '', color: 'action' },
  danger: { className: 'bg-danger', color: 'surface' },
  dangerLink: { className: '', color: 'danger' },
  dark: { className: 'bg-text', color: 'surface' },
};

const SIZES = {
  regular: { className: 'min-h-control px-5', textVariant: 'label' },
  compact: { className: 'min-h-touch px-3.5', textVariant: 'body' },
};

/**
 * Shows progress and ignores further taps while `isBusy` is true, or while the promise that
 * `onPress` returns is pending. `detail` is small text after the label. `className` is for
 * placement only.
 */
export function Button({
  label,
  detail,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isPill = false,
  isBusy = false,
  isDisabled = false,
  className,
}) {
  const { handlePress, isPending } = useSinglePress(onPress);
  const isInProgress = isBusy || isPending;
  const { color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={detail}
      aria-busy={isInProgress}
      disabled={isDisabled || isInProgress}
      onPress={handlePress}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        VARIANTS[variant].className,
        SIZES[size].className,
        isPill ? 'rounded-full' : 'rounded-control',
        detail && 'flex-wrap content-center gap-y-0',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isInProgress && <ActivityIndicator size="small" color={colors[color]} />}
      {!isInProgress && icon && <Icon name={icon} color={color} />}
      <Text
        variant={SIZES[size].textVariant}
        weight="medium"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {detail && (
        <Text variant="caption" weight="medium" color={color} className="shrink">
          {detail}
        </Text>
      )}
    </Pressable>
  );
}
