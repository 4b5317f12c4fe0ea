import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { showToast } from '../../components/feedback/Toast';
import { useFormContext } from '../../components/form/FormProvider';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { useDisclosure } from '../../hooks/useDisclosure';
import { PhotoOrderSheet } from './PhotoOrderSheet';

/** Returns `photos` with `photo` at `index`, and nowhere else. */
function insertPhoto(photos, photo, index) {
  const otherPhotos = photos.filter(({ fileRef }) => fileRef !== photo.fileRef);
  return [...otherPhotos.slice(0, index), photo, ...otherPhotos.slice(index)];
}

function PhotoTile({ photo, index, photoCount, onPress, onRemove }) {
  const { t } = useTranslation();
  const position = index + 1;
  return (
    <View className="w-1/3 p-1">
      <Pressable
        role="button"
        aria-label={t('listingForm.photos.position', { position, photoCount })}
        onPress={onPress}
        className="active:opacity-70"
      >
        <Photo photo={photo} className="aspect-square rounded-control" />
        {index === 0 && (
          <Badge
            tone="overlay"
            label={t('listingForm.photos.cover')}
            className="absolute bottom-1 start-1"
          />
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('listingForm.photos.remove', { position })}
        onPress={onRemove}
        className="absolute end-0 top-0 size-touch items-center justify-center active:opacity-60"
      >
        <View className="rounded-full bg-scrim p-1">
          <Icon name="close" size="small" color="surface" />
        </View>
      </Pressable>
    </View>
  );
}

/** The first photo is the cover. A tap opens the sheet that moves a photo. */
export function PhotoGrid({ photos, onChange }) {
  const { t } = useTranslation();
  const { formApi } = useFormContext();
  const sheet = useDisclosure();
  const [selectedRef, setSelectedRef] = useState(null);
  const selectedIndex = photos.findIndex((photo) => photo.fileRef === selectedRef);
  if (photos.length === 0) return null;

  const movePhoto = (photo, index) =>
    onChange(insertPhoto(formApi.getFieldValue('photos'), photo, index));

  function selectPhoto(photo) {
    setSelectedRef(photo.fileRef);
    sheet.open();
  }

  function removePhoto(photo, index) {
    onChange(photos.filter(({ fileRef }) => fileRef !== photo.fileRef));
    showToast({
      message: t('listingForm.photos.removed'),
      actionLabel: t('common.undo'),
      onAction: () => movePhoto(photo, index),
    });
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.fileRef}
          photo={photo}
          index={index}
          photoCount={photos.length}
          onPress={() => selectPhoto(photo)}
          onRemove={() => removePhoto(photo, index)}
        />
      ))}
      {selectedIndex >= 0 && (
        <PhotoOrderSheet
          photos={photos}
          index={selectedIndex}
          isVisible={sheet.isVisible}
          onMove={(index) => movePhoto(photos[selectedIndex], index)}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}
