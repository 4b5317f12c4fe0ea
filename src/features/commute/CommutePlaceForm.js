import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormLayout } from '../../components/form/FormLayout';
import { useFormField, useFormValue } from '../../components/form/FormProvider';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { COUNTRIES } from '../../constants/countries';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDraft } from '../drafts/useDraft';
import { ApproximateAreaMap } from '../map/ApproximateAreaMap';
import { PinPicker } from '../map/PinPicker';
import { useSaveCommutePlace } from './commuteMutations';
import { commutePlaceSchema, createFormValues, createRequestBody } from './commutePlaceSchema';
import { TRAVEL_MODE_ICONS, TRAVEL_MODES } from './travelModes';

function TravelModeField() {
  const { t } = useTranslation();
  const { value, handleChange } = useFormField('mode');
  return (
    <FieldFrame name="mode" label={t('commute.mode')}>
      <View role="radiogroup" aria-label={t('commute.mode')} className="flex-row flex-wrap gap-x-2">
        {TRAVEL_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            icon={TRAVEL_MODE_ICONS[mode]}
            label={t(`commute.modes.${mode}`)}
            isSelected={mode === value}
            onPress={() => handleChange(mode)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function PinField() {
  const { t } = useTranslation();
  const { value: point, errorMessage, handleChange } = useFormField('point');
  const picker = useDisclosure();

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <FieldFrame name="point" errorMessage={errorMessage}>
      {point && <ApproximateAreaMap isExact point={point} />}
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('commute.setPin')}
        onPress={openPicker}
      />
      <PinPicker
        isVisible={picker.isVisible}
        title={t('commute.setPin')}
        initialPoint={point}
        onConfirm={handleChange}
        onClose={picker.close}
      />
    </FieldFrame>
  );
}

function LocationFields() {
  const { t } = useTranslation();
  if (useFormValue('locationType') === 'pin') return <PinField />;
  const countryOptions = COUNTRIES.map((value) => ({ value, label: t(`countries.${value}`) }));
  return (
    <>
      <ChoiceField name="country" label={t('commute.country')} options={countryOptions} />
      <TextField name="postcode" label={t('commute.postcode')} inputMode="numeric" />
    </>
  );
}

/** `place` is undefined for a new place. */
export function CommutePlaceForm({ place, onSaved }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const saving = useSaveCommutePlace(place?.id);
  const { initialDraft, saveDraft, discardDraft } = useDraft(`commutePlace:${place?.id ?? 'new'}`);
  const form = useSchemaForm({
    schema: commutePlaceSchema,
    defaultValues: initialDraft ?? createFormValues(place),
    onChange: saveDraft,
    onSubmit: async (values) => {
      await saving.mutateAsync(createRequestBody(values));
      discardDraft();
      onSaved();
    },
  });
  const locationTypeOptions = [
    { value: 'postcode', label: t('commute.postcode') },
    { value: 'pin', label: t('commute.pin') },
  ];

  return (
    <FormLayout
      form={form}
      footer={<SubmitButton label={t('common.save')} isDisabled={!isOnline} />}
    >
      <TextField name="label" label={t('commute.label')} placeholder={t('commute.labelExample')} />
      <TravelModeField />
      <ChoiceField
        name="locationType"
        label={t('commute.location')}
        options={locationTypeOptions}
      />
      <LocationFields />
    </FormLayout>
  );
}
