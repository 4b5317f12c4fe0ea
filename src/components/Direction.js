import { createContext, use } from 'react';
import { View } from 'react-native';

const DirectionContext = createContext('ltr');

export function useDirection() {
  return use(DirectionContext);
}

/**
 * Lays out its children in `direction`. `I18nManager` changes only on a restart, so the app sets
 * the direction on views: at the root, inside each modal, and around German text and carousels.
 */
export function DirectionView({ direction, style, ...viewProps }) {
  return (
    <DirectionContext value={direction}>
      <View dir={direction} style={[{ direction }, style]} {...viewProps} />
    </DirectionContext>
  );
}
