import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Icon } from './Icon';

const VARIANTS = {
  plain: { className: 'size-touch rounded-full', color: 'text' },
  floating: { className: 'size-touch rounded-full bg-surface', color: 'text' },
  onBrand: { className: 'size-touch rounded-full', color: 'surface' },
  primary: { className: 'size-control rounded-control bg-action', color: 'surface' },
};

/** `label` is the accessibility label. `children` can hold a positioned `CountBadge`. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  isDisabled = false,
  className,
  children,
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size="large" color={color} />
      {children}
    </Pressable>
  );
}
