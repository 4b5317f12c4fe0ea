import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { useDeleteCommutePlace } from './commuteMutations';
import { TRAVEL_MODE_ICONS } from './travelModes';

export function CommutePlaceList({ places, onEdit }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const isOnline = useIsOnline();
  const deletion = useDeleteCommutePlace();
  const dialog = useDisclosure();
  const [selectedPlace, setSelectedPlace] = useState(null);

  function requestDeletion(place) {
    deletion.reset();
    setSelectedPlace(place);
    dialog.open();
  }

  return (
    <>
      {places.length > 0 && (
        <MenuGroup>
          {places.map((place) => (
            <MenuRow
              key={place.id}
              icon={TRAVEL_MODE_ICONS[place.mode]}
              title={place.label}
              description={joinParts([
                t(`commute.modes.${place.mode}`),
                place.postcode ?? t('commute.pin'),
              ])}
              onPress={() => onEdit(place)}
              action={
                <IconButton
                  icon="trash-can-outline"
                  color="muted"
                  label={t('commute.delete', { label: place.label })}
                  isDisabled={!isOnline}
                  onPress={() => requestDeletion(place)}
                />
              }
            />
          ))}
        </MenuGroup>
      )}
      <ConfirmDialog
        isDestructive
        isVisible={dialog.isVisible}
        title={t('commute.deleteQuestion', { label: selectedPlace?.label })}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(selectedPlace.id, { onSuccess: dialog.close })}
        onClose={dialog.close}
      />
    </>
  );
}
