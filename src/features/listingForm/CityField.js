import { useSelector } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormContext, useFormField, useFormValue } from '../../components/form/FormProvider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { parsePostcode } from '../../utils/parsers';
import { CityPicker } from '../cities/CityPicker';
import { usePostcodePlaces } from '../cities/postcodeQueries';

function selectPlace(formApi, { city, district, lat, lng }) {
  if (formApi.getFieldValue('city')?.id === city.id) return;
  formApi.setFieldValue('city', { id: city.id, name: city.localizedName, point: { lat, lng } });
  formApi.setFieldValue('district', district ?? '');
  formApi.setFieldValue('pin', null);
}

function PlaceChoice({ places, city }) {
  const { t } = useTranslation();
  const { formApi } = useFormContext();
  return (
    <>
      <Text color="muted">{t('listingForm.severalPlaces')}</Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {places.map((place) => (
          <Chip
            key={place.city.id}
            role="radio"
            icon={place.city.id === city?.id ? 'check' : undefined}
            label={place.city.localizedName}
            isSelected={place.city.id === city?.id}
            onPress={() => selectPlace(formApi, place)}
          />
        ))}
      </View>
    </>
  );
}

function CityChoice({ country, city }) {
  const { t } = useTranslation();
  const { formApi } = useFormContext();
  const picker = useDisclosure();
  return (
    <>
      <Text color="muted">{t('listingForm.unknownPostcode')}</Text>
      <Button
        variant="secondary"
        icon="magnify"
        label={city?.name ?? t('cities.choose')}
        onPress={picker.open}
      />
      <CityPicker
        isVisible={picker.isVisible}
        country={country}
        onClose={picker.close}
        onSelect={(chosenCity) => selectPlace(formApi, { ...chosenCity, city: chosenCity })}
      />
    </>
  );
}

function CityControl({ placesQuery, country, city }) {
  const { t } = useTranslation();
  const places = placesQuery.data;
  if (places?.length > 1) return <PlaceChoice places={places} city={city} />;
  if (places?.length === 0) return <CityChoice country={country} city={city} />;
  if (!city && placesQuery.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-control rounded-control" />
      </SkeletonGroup>
    );
  }
  if (!city && placesQuery.isError) {
    return <ErrorNotice error={placesQuery.error} onRetry={placesQuery.refetch} />;
  }
  const placeholder = placesQuery.isPaused ? t('offline.noData') : t('listingForm.cityPlaceholder');
  return (
    <View
      accessible
      aria-live="polite"
      className="min-h-control flex-row items-center gap-2 rounded-control bg-input px-3.5 py-2"
    >
      <Text
        variant={city ? 'label' : 'body'}
        color={city ? 'text' : 'muted-strong'}
        className="flex-1"
      >
        {city?.name ?? placeholder}
      </Text>
      {city && <Icon name="check-circle" color="success-mark" />}
    </View>
  );
}

/** Filled in from the postcode. The lister chooses if it has several places, or is unknown. */
export function CityField() {
  const { t } = useTranslation();
  const { formApi } = useFormContext();
  const { value: city, errorMessage } = useFormField('city');
  const country = useFormValue('country');
  const postcode = useSelector(
    formApi.store,
    ({ values }) => parsePostcode(values.postcode, values.country).value,
  );
  const placesQuery = usePostcodePlaces({ country, postcode });
  const places = placesQuery.data;

  useEffect(() => {
    if (!city && places?.length === 1) selectPlace(formApi, places[0]);
  }, [formApi, city, places]);

  return (
    <FieldFrame
      name="city"
      label={t('listingForm.city')}
      // Without a postcode there is no city to choose, and the postcode shows the error.
      errorMessage={postcode && errorMessage}
    >
      <CityControl placesQuery={placesQuery} country={country} city={city} />
    </FieldFrame>
  );
}
