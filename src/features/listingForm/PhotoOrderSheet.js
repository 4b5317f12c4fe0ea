import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { Photo } from '../../components/Photo';
import { playSelectionHaptic } from '../../utils/haptics';

/** Moves the photo at `index` with buttons, because a screen reader cannot drag. */
export function PhotoOrderSheet({ photos, index, isVisible, onMove, onClose }) {
  const { t } = useTranslation();
  const formatPosition = (photoIndex) =>
    t('listingForm.photos.position', { position: photoIndex + 1, photoCount: photos.length });

  function moveTo(targetIndex) {
    onMove(targetIndex);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(formatPosition(targetIndex));
  }

  function makeCover() {
    moveTo(0);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={formatPosition(index)}>
      <SheetBody>
        <Photo photo={photos[index]} className="aspect-video rounded-card" />
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            size="compact"
            icon="arrow-left"
            label={t('listingForm.photos.moveEarlier')}
            isDisabled={index === 0}
            onPress={() => moveTo(index - 1)}
            className="flex-1"
          />
          <Button
            variant="secondary"
            size="compact"
            icon="arrow-right"
            label={t('listingForm.photos.moveLater')}
            isDisabled={index === photos.length - 1}
            onPress={() => moveTo(index + 1)}
            className="flex-1"
          />
        </View>
        <Button
          icon="star-outline"
          label={t('listingForm.photos.makeCover')}
          isDisabled={index === 0}
          onPress={makeCover}
        />
      </SheetBody>
    </Sheet>
  );
}
