import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormContext, useFormField } from '../../components/form/FormProvider';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { COUNTRIES } from '../../constants/countries';
import { extractDigits } from '../../utils/parsers';
import { CityField } from './CityField';
import { PinField } from './PinField';

/** The city, the district and the pin belong to one country and postcode. */
function clearPlace(formApi) {
  if (!formApi.getFieldValue('city')) return;
  formApi.setFieldValue('city', null);
  formApi.setFieldValue('district', '');
  formApi.setFieldValue('pin', null);
}

function CountryField() {
  const { t } = useTranslation();
  const { formApi } = useFormContext();
  const { value, handleChange } = useFormField('country');
  const label = t('listingForm.country');

  function changeCountry(country) {
    if (country !== value) clearPlace(formApi);
    handleChange(country);
  }

  return (
    <FieldFrame name="country" label={label}>
      <SegmentedControl
        label={label}
        options={COUNTRIES.map((code) => ({ value: code, label: t(`countries.${code}`) }))}
        value={value}
        onChange={changeCountry}
      />
    </FieldFrame>
  );
}

export function AddressSection() {
  const { t } = useTranslation();
  const { formApi } = useFormContext();

  function changePostcode(text) {
    if (extractDigits(text) !== extractDigits(formApi.getFieldValue('postcode'))) {
      clearPlace(formApi);
    }
    formApi.setFieldValue('postcode', text);
  }

  return (
    <Section title={t('listingForm.address')}>
      <CountryField />
      <TextField
        name="postcode"
        label={t('listingForm.postcode')}
        inputMode="numeric"
        autoComplete="postal-code"
        onChangeText={changePostcode}
      />
      <CityField />
      <TextField
        name="street"
        label={t('listingForm.street')}
        hint={t('listingForm.streetHint')}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="district"
        label={t('listingForm.district')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PinField />
    </Section>
  );
}
