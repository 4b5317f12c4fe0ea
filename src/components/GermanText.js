import { DirectionView } from './Direction';
import { Text } from './Text';

/** A letter, description or address. It stays left-to-right inside a right-to-left screen. */
export function GermanText(textProps) {
  return (
    <DirectionView direction="ltr">
      <Text selectable accessibilityLanguage="de" {...textProps} />
    </DirectionView>
  );
}
