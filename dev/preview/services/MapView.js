import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getBoundsCenter, KM_PER_DEGREE_LAT } from '../../../src/features/map/bounds';
import { colors } from '../../../src/styles/tokens';
import { MapBackdrop } from './MapBackdrop';

const MIN_DRAG_DISTANCE = 4;
// One degree of longitude is this fraction of a degree of latitude in the three countries.
const LNG_RATIO = 0.64;

/** Returns the bounds of a view of `size` that has `bounds` in its center, without distortion. */
function fitBounds(bounds, { width, height }) {
  const { lat, lng } = getBoundsCenter(bounds);
  const latPerPixel = Math.max(
    (bounds.north - bounds.south) / height,
    ((bounds.east - bounds.west) * LNG_RATIO) / width,
  );
  const lngPerPixel = latPerPixel / LNG_RATIO;
  const [latRadius, lngRadius] = [(latPerPixel * height) / 2, (lngPerPixel * width) / 2];
  const [south, west] = [lat - latRadius, lng - lngRadius];
  const visibleBounds = { south, west, north: lat + latRadius, east: lng + lngRadius };
  return { visibleBounds, latPerPixel, lngPerPixel };
}

/** Places the markers of the device's `MapView` on a drawing, which can be dragged. */
export function MapView({ ref, initialBounds, markers = [], circle, onBoundsChange, onPress }) {
  const [bounds, setBounds] = useState(initialBounds);
  const [size, setSize] = useState({ width: 390, height: 500 });
  const dragStartRef = useRef(null);
  const { visibleBounds, latPerPixel, lngPerPixel } = fitBounds(bounds, size);
  const reportBounds = useEffectEvent(() => onBoundsChange?.(visibleBounds));
  const circleSize = circle && (2 * circle.radiusKm) / KM_PER_DEGREE_LAT / latPerPixel;

  useImperativeHandle(ref, () => ({ showBounds: setBounds }));
  useEffect(() => reportBounds(), [bounds, size]);

  const getPosition = ({ lat, lng }) => ({
    position: 'absolute',
    left: (lng - visibleBounds.west) / lngPerPixel,
    top: (visibleBounds.north - lat) / latPerPixel,
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
  });

  function finishDrag({ nativeEvent: { pageX, pageY } }) {
    const [x, y] = [pageX - dragStartRef.current.pageX, pageY - dragStartRef.current.pageY];
    if (Math.hypot(x, y) < MIN_DRAG_DISTANCE) return onPress?.();
    const [lat, lng] = [y * latPerPixel, -x * lngPerPixel];
    const { south, west, north, east } = bounds;
    setBounds({ south: south + lat, west: west + lng, north: north + lat, east: east + lng });
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { overflow: 'hidden', userSelect: 'none' }]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      onStartShouldSetResponder={() => Boolean(onBoundsChange)}
      onResponderGrant={({ nativeEvent }) => void (dragStartRef.current = nativeEvent)}
      onResponderRelease={finishDrag}
    >
      <MapBackdrop />
      {circle && (
        <View
          className="rounded-full border-2"
          style={[
            getPosition(circle.center),
            { width: circleSize, height: circleSize },
            { borderColor: colors.brand, backgroundColor: colors['map-area'] },
          ]}
        />
      )}
      {markers.map(({ key, point, label, content, onPress: onMarkerPress }) => (
        <View key={key} style={getPosition(point)}>
          <Pressable role={onMarkerPress && 'button'} aria-label={label} onPress={onMarkerPress}>
            {content}
          </Pressable>
        </View>
      ))}
    </View>
  );
}
