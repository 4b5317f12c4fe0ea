import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormField, useFormValue } from '../../components/form/FormProvider';
import { SwitchField } from '../../components/form/SwitchField';
import { NumberField } from '../../components/form/TextField';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { COUNTRIES, CURRENCY_SYMBOLS, getCurrency } from '../../constants/countries';
import { useFormatters } from '../../i18n/useFormatters';
import { HOME_TYPE_ICONS, HOME_TYPES } from '../listings/homeTypes';

const COUNTRY_OPTIONS = [null, ...COUNTRIES];
const RADIUS_OPTIONS_KM = [2, 5, 10, 25, 50];
const MIN_ROOM_OPTIONS = [1, 2, 3, 4];

// Chips wrap; four country names do not fit one segmented row in every language.
function CountryField() {
  const { t } = useTranslation();
  const { value, handleChange } = useFormField('country');
  return (
    <View
      role="radiogroup"
      aria-label={t('search.country')}
      className="flex-row flex-wrap gap-x-1.5"
    >
      {COUNTRY_OPTIONS.map((country) => (
        <Chip
          key={String(country)}
          role="radio"
          label={country ? t(`countries.${country}`) : t('search.allCountries')}
          isSelected={country === value}
          onPress={() => handleChange(country)}
        />
      ))}
    </View>
  );
}

function RadiusField() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const options = RADIUS_OPTIONS_KM.map((value) => ({ value, label: formatDistance(value) }));
  return <ChoiceField name="radiusKm" label={t('search.fields.radiusKm')} options={options} />;
}

function TypesField() {
  const { t } = useTranslation();
  const { value: types, handleChange } = useFormField('types');

  function toggleType(toggledType) {
    // The fixed order gives equal choices one cache key.
    handleChange(HOME_TYPES.filter((type) => types.includes(type) !== (type === toggledType)));
  }

  return (
    <FieldFrame name="types" label={t('search.fields.types')}>
      <View className="flex-row flex-wrap gap-x-1.5">
        {HOME_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            icon={types.includes(type) ? 'check' : HOME_TYPE_ICONS[type]}
            label={t(`homeTypes.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function RentField({ className }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const currency = getCurrency(useFormValue('country'));
  return (
    <NumberField
      name="maxWarmRent"
      label={t('search.fields.maxWarmRent')}
      placeholder={t('search.any')}
      unit={CURRENCY_SYMBOLS[currency]}
      formatValue={(amount) => formatMoney(amount, currency)}
      className={className}
    />
  );
}

function AreaField({ className }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  return (
    <NumberField
      name="minArea"
      label={t('search.fields.minArea')}
      placeholder={t('search.any')}
      unit={t('units.area', { value: '' }).trim()}
      formatValue={formatArea}
      className={className}
    />
  );
}

/** Side by side, a wrapped label would push its input below the other one. */
function RentAndAreaFields() {
  const isNarrow = useIsNarrow();
  const className = isNarrow ? 'w-full' : 'flex-1';
  return (
    <View className="flex-row flex-wrap gap-gap">
      <RentField className={className} />
      <AreaField className={className} />
    </View>
  );
}

function RoomsField() {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('search.any') },
    ...MIN_ROOM_OPTIONS.map((value) => ({ value, label: `${value}+` })),
  ];
  return <ChoiceField name="minRooms" label={t('search.fields.minRooms')} options={options} />;
}

function MoveInField() {
  const { t } = useTranslation();
  return (
    <DateField
      isClearable
      name="availableFrom"
      label={t('search.fields.availableFrom')}
      minimumDate={new Date()}
    />
  );
}

export const FIELDS_BY_FILTER_NAME = {
  radiusKm: RadiusField,
  types: TypesField,
  maxWarmRent: RentField,
  minArea: AreaField,
  minRooms: RoomsField,
  availableFrom: MoveInField,
};

export function AllFilterFields({ isNearMe }) {
  const { t } = useTranslation();
  return (
    <>
      {isNearMe ? <RadiusField /> : <CountryField />}
      <TypesField />
      <RentAndAreaFields />
      <RoomsField />
      <MoveInField />
      <SwitchField
        name="registration"
        label={t('listings.registrationPossible')}
        description={t('search.registrationHint')}
      />
    </>
  );
}
