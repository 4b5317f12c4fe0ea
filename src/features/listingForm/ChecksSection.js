import { useSelector } from '@tanstack/react-form';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { useFormContext, useFormValue } from '../../components/form/FormProvider';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getCurrency } from '../../constants/countries';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { OfferChecks } from '../priceCheck/OfferChecks';
import { useOfferChecks } from './listingFormQueries';

/** Returns the valid values as JSON, which stays equal while other fields change. */
function serializeOffer(values, schema) {
  const parseField = (name) => schema.shape[name].safeParse(values[name]).data;
  return JSON.stringify({
    type: values.type,
    country: values.country,
    cityId: values.city?.id,
    areaM2: parseField('areaM2'),
    coldRent: parseField('coldRent'),
    utilities: parseField('utilities'),
    deposit: parseField('deposit'),
  });
}

function CheckResults({ offer }) {
  const { t } = useTranslation();
  const city = useFormValue('city');
  const query = useOfferChecks(offer);
  if (query.isPaused) return <Notice icon="wifi-off" message={t('offline.noData')} />;
  if (query.isError) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  if (!query.data) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-40 rounded-card" />
      </SkeletonGroup>
    );
  }
  const { checks, offer: checkedOffer } = query.data;
  return (
    <OfferChecks
      offer={{
        ...checks,
        localizedCity: city?.name,
        currency: getCurrency(checkedOffer.country),
        deposit: checkedOffer.deposit,
      }}
    />
  );
}

const ChecksContent = memo(function ChecksContent({ serializedOffer }) {
  const { t } = useTranslation();
  const offer = JSON.parse(serializedOffer);
  return (
    <Section title={t('listingForm.checks')}>
      <Text color="muted">{t('listingForm.checksExplanation')}</Text>
      {offer.coldRent && offer.areaM2 ? (
        <CheckResults offer={offer} />
      ) : (
        <Notice tone="neutral" message={t('listingForm.checksPlaceholder')} />
      )}
    </Section>
  );
});

/** The checks that seekers will see. They never keep the form from being submitted. */
export function ChecksSection() {
  const { formApi, schema } = useFormContext();
  const serializedOffer = useSelector(formApi.store, ({ values }) =>
    serializeOffer(values, schema),
  );
  return <ChecksContent serializedOffer={useDebouncedValue(serializedOffer)} />;
}
