import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/modal/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getBoundsAround } from './bounds';
import { MapFrame } from './MapFrame';
import { MapPin } from './MapPin';

// The public point is snapped to a grid of about 500 m, so the address lies inside this circle.
const AREA_RADIUS_KM = 0.4;
const VIEW_RADIUS_KM = 0.7;

/** A small map with a circle around `point`, or a pin on it if `isExact`. A tap enlarges it. */
export function ApproximateAreaMap({ point, isExact = false }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const insets = useSafeAreaInsets();
  const title = isExact ? t('map.exactLocation') : t('map.approximateArea');
  const mapProps = {
    initialBounds: getBoundsAround(point, VIEW_RADIUS_KM),
    ...(isExact
      ? { markers: [{ key: 'pin', point, label: title, content: <MapPin /> }] }
      : { circle: { center: point, radiusKm: AREA_RADIUS_KM } }),
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('map.enlarge')}
        onPress={sheet.open}
        className="active:opacity-80"
      >
        <View pointerEvents="none" importantForAccessibility="no-hide-descendants">
          <MapFrame
            key={`${point.lat},${point.lng},${isExact}`}
            isStatic
            className="h-40 rounded-card"
            {...mapProps}
          />
        </View>
        <View className="absolute end-2 top-2 rounded-full bg-surface p-2">
          <Icon name="arrow-expand" />
        </View>
      </Pressable>
      <Sheet isFullHeight isVisible={sheet.isVisible} onClose={sheet.close} title={title}>
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          <MapFrame className="flex-1" {...mapProps} />
        </View>
      </Sheet>
    </>
  );
}
