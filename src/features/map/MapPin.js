import { View } from 'react-native';

import { Icon } from '../../components/Icon';

/** A pin whose tip is in the center of its box, which is where a map puts the coordinate. */
export function MapPin() {
  return (
    <View className="pb-8">
      <Icon name="map-marker" size="huge" color="action" />
    </View>
  );
}
