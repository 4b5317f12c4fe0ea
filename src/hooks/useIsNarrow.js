import { useWindowDimensions } from 'react-native';

// Below this width, a long German word no longer fits beside a second element in a row.
const MIN_REGULAR_WIDTH = 380;

/** Returns true on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
