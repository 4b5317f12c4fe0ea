import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { colors, iconSizes } from '../styles/tokens';
import { useDirection } from './Direction';

const DIRECTIONAL_ICONS = new Set([
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'logout',
  'send',
  'send-outline',
  'undo',
]);

const mirroredStyle = { transform: [{ scaleX: -1 }] };

/** A decorative Material Design icon. Directional icons mirror in a right-to-left layout. */
export function Icon({ name, size = 'medium', color = 'text' }) {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICONS.has(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      style={isMirrored ? mirroredStyle : undefined}
    />
  );
}
