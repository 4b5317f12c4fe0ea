import { DirectionView } from './Direction';
import { Text } from './Text';

/** A letter, description or address. It stays left-to-right inside a right-to-left screen. */
export function GermanText(textProps) {
  // Android does not ellipsize selectable text.
  const isSelectable = !textProps.numberOfLines;
  return (
    <DirectionView direction="ltr">
      <Text selectable={isSelectable} accessibilityLanguage="de" {...textProps} />
    </DirectionView>
  );
}
