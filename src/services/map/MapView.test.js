import { fireEvent, render, screen } from '@testing-library/react-native';

import { MapView } from './MapView';

// The library's native modules do not exist under Jest.
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="map" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
  };
});

const BOUNDS = { south: 52, west: 13, north: 53, east: 15 };
const POINT = { lat: 52.5, lng: 14 };

function createMap(markerKeys) {
  const markers = markerKeys.map((key) => ({ key, label: key, point: POINT }));
  return <MapView initialBounds={BOUNDS} markers={markers} />;
}

test('starts on the region of initialBounds', async () => {
  await render(createMap([]));

  expect(screen.getByTestId('map')).toHaveProp('initialRegion', {
    latitude: 52.5,
    longitude: 14,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
});

test('reports a settled region as bounds', async () => {
  const onBoundsChange = jest.fn();
  await render(<MapView initialBounds={BOUNDS} onBoundsChange={onBoundsChange} />);

  const region = { latitude: 48, longitude: 16, latitudeDelta: 2, longitudeDelta: 4 };
  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

  expect(onBoundsChange).toHaveBeenCalledWith({ south: 47, west: 14, north: 49, east: 18 });
});

test('appends new markers after those that stay', async () => {
  await render(createMap(['a', 'b', 'c']));

  await screen.rerender(createMap(['d', 'c', 'a']));

  const labels = screen.getAllByTestId('marker').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['a', 'c', 'd']);
});

test('passes the radius of a circle in meters', async () => {
  await render(<MapView initialBounds={BOUNDS} circle={{ center: POINT, radiusKm: 0.4 }} />);

  expect(screen.getByTestId('circle')).toHaveProp('radius', 400);
});
