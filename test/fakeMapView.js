import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { getBoundsAround } from '../src/features/map/bounds';

/** Renders each marker as a button, and reaches the bounds of `showBounds` at once. */
export function FakeMapView({ ref, markers = [], circle, onBoundsChange, onPress }) {
  useImperativeHandle(ref, () => ({ showBounds: onBoundsChange }));
  return (
    <View testID="map" onBoundsChange={onBoundsChange} onMapPress={onPress}>
      {circle && <View testID="map-circle" />}
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

/** Drags the topmost map until `point` is in its center. */
export async function moveMap(point) {
  const maps = await screen.findAllByTestId('map');
  await fireEvent(maps.at(-1), 'boundsChange', getBoundsAround(point, 1));
}
