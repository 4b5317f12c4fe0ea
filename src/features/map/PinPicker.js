import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Footer';
import { Sheet } from '../../components/modal/Sheet';
import { ALL_COUNTRIES_BOUNDS, getBoundsAround, getBoundsCenter } from './bounds';
import { MapFrame } from './MapFrame';
import { MapPin } from './MapPin';

const VIEW_RADIUS_KM = 0.6;

function PinMap({ initialPoint, onConfirm }) {
  const { t } = useTranslation();
  const initialBounds = initialPoint
    ? getBoundsAround(initialPoint, VIEW_RADIUS_KM)
    : ALL_COUNTRIES_BOUNDS;
  const [bounds, setBounds] = useState(initialBounds);
  return (
    <>
      <MapFrame className="flex-1" initialBounds={initialBounds} onBoundsChange={setBounds}>
        <View pointerEvents="none" className="absolute size-full items-center justify-center">
          <MapPin />
        </View>
      </MapFrame>
      <Footer>
        <Button label={t('map.usePosition')} onPress={() => onConfirm(getBoundsCenter(bounds))} />
      </Footer>
    </>
  );
}

/**
 * A sheet in which the user drags the map under a fixed pin, which the finger never covers. It
 * closes itself after `onConfirm({lat, lng})`. Without `initialPoint` it shows all countries.
 */
export function PinPicker({ isVisible, onClose, title, hint, initialPoint, onConfirm }) {
  const { t } = useTranslation();

  function handleConfirm(point) {
    onConfirm(point);
    onClose();
  }

  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      subtitle={hint ?? t('map.pinHint')}
    >
      <PinMap initialPoint={initialPoint} onConfirm={handleConfirm} />
    </Sheet>
  );
}
