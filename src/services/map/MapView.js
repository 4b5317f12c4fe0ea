import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../styles/tokens';
import { convertBoundsToRegion, convertRegionToBounds } from './regions';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

const ANIMATION_DURATION_MS = 350;
// Apple Maps centers a marker on its coordinate; Google Maps needs this anchor to do the same.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * Android draws a marker into a bitmap of its first native child's size, so that child must not be
 * flattened. `tracksViewChanges` keeps its default: the library stops redrawing once the layout
 * is stable, and turning it off earlier clips the bitmap.
 */
function MapMarker({ marker: { point, label, content, onPress } }) {
  return (
    <Marker
      coordinate={convertToCoordinate(point)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

/**
 * The device's map, which fills its parent. Bounds are `{south, west, north, east}`, and points are
 * `{lat, lng}`. `ref` receives `{ showBounds(bounds) }`.
 *
 * @param {object} props
 * @param {{ key, point, label, content, onPress }[]} [props.markers] `key` must change with the
 *   look of `content`, because Android redraws a marker only when its layout changes.
 * @param {{ center: object, radiusKm: number }} [props.circle] Must not come or go while mounted.
 * @param {boolean} [props.isStatic] A picture without gestures, for use in a scroll view.
 */
export function MapView({
  ref,
  initialBounds,
  markers = [],
  circle,
  isStatic = false,
  onBoundsChange,
  onPress,
}) {
  const mapRef = useRef(null);
  const orderedMarkers = useAppendOnlyOrder(markers);
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => mapRef.current.animateToRegion(convertBoundsToRegion(bounds), duration),
  }));

  // Apple Maps reports no change for its first region, which is larger than `initialBounds`.
  async function reportFirstBounds() {
    const { southWest, northEast } = await mapRef.current.getMapBoundaries();
    onBoundsChange({
      south: southWest.latitude,
      west: southWest.longitude,
      north: northEast.latitude,
      east: northEast.longitude,
    });
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertBoundsToRegion(initialBounds)}
      userInterfaceStyle="light"
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      // A rotated or tilted view is not a bounding box.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={onBoundsChange && reportFirstBounds}
      onRegionChangeComplete={(region) => onBoundsChange?.(convertRegionToBounds(region))}
      onPress={() => onPress?.()}
    >
      {circle && (
        <Circle
          center={convertToCoordinate(circle.center)}
          radius={circle.radiusKm * 1000}
          fillColor={colors['map-area']}
          strokeColor={colors.brand}
          strokeWidth={2}
        />
      )}
      {orderedMarkers.map((marker) => (
        <MapMarker key={marker.key} marker={marker} />
      ))}
    </NativeMapView>
  );
}
