/** Converts between the API's bounding boxes and the regions of react-native-maps. */

export function convertBoundsToRegion({ south, west, north, east }) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertRegionToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android reports a negative `longitudeDelta` when the view spans the 180th meridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - lngSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + lngSpan / 2,
  };
}
