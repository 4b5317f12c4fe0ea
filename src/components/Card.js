import { clsx } from 'clsx';
import { View } from 'react-native';

import { shadows } from '../styles/tokens';

const VARIANT_CLASS_NAMES = {
  outlined: 'overflow-hidden border border-border bg-surface',
  highlighted: 'overflow-hidden border border-brand-soft bg-brand-tint',
  raised: 'bg-surface',
};

export function Card({ variant = 'outlined', className, children }) {
  return (
    <View
      className={clsx('rounded-card', VARIANT_CLASS_NAMES[variant], className)}
      style={variant === 'raised' ? shadows.raised : undefined}
    >
      {children}
    </View>
  );
}
