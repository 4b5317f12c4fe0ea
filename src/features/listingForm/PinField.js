import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormField, useFormValue } from '../../components/form/FormProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ApproximateAreaMap } from '../map/ApproximateAreaMap';
import { PinPicker } from '../map/PinPicker';

export function PinField() {
  const { t } = useTranslation();
  const city = useFormValue('city');
  const { value: pin, errorMessage, handleChange } = useFormField('pin');
  const picker = useDisclosure();
  if (!city) return null;
  const point = pin ?? city.point;
  return (
    <FieldFrame name="pin" errorMessage={errorMessage}>
      <ApproximateAreaMap point={point} isExact={Boolean(pin)} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          icon="map-marker-outline"
          label={t('listingForm.movePin')}
          onPress={picker.open}
          className="grow"
        />
        {pin && (
          <Button
            variant="link"
            size="compact"
            label={t('listingForm.resetPin')}
            onPress={() => handleChange(null)}
          />
        )}
      </View>
      <PinPicker
        isVisible={picker.isVisible}
        title={t('listingForm.movePin')}
        initialPoint={point}
        onConfirm={handleChange}
        onClose={picker.close}
      />
    </FieldFrame>
  );
}
