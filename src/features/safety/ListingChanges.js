import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { QuotedText } from '../../components/QuotedText';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useReviewSignals } from './signalQueries';

const EMPTY_VALUE = '–';

/** Returns the label of each field, and how to format its value if that can be shown as text. */
function useChangedFields(currency) {
  const { t } = useTranslation();
  const { formatArea, formatDate, formatMoney, formatNumber } = useFormatters();
  const formatAmount = (value) => formatMoney(Number(value), currency);
  return {
    type: { label: t('signals.changes.type'), format: (value) => t(`homeTypes.${value}`) },
    address: { label: t('listingForm.address'), format: String, isLong: true },
    pin: { label: t('signals.changes.pin') },
    area_m2: { label: t('listingDetail.area'), format: (value) => formatArea(Number(value)) },
    rooms: { label: t('listingDetail.rooms'), format: (value) => formatNumber(Number(value)) },
    cold_rent: { label: t('listingDetail.coldRent'), format: formatAmount },
    utilities: { label: t('listingDetail.utilities'), format: formatAmount },
    deposit: { label: t('listingDetail.deposit'), format: formatAmount },
    available_from: { label: t('listingDetail.availableFrom'), format: formatDate },
    available_until: { label: t('listingDetail.availableUntil'), format: formatDate },
    registration_possible: {
      label: t('listings.registrationPossible'),
      format: (value) => (value === 'true' ? t('common.yes') : t('common.no')),
    },
    description: { label: t('listingDetail.description'), format: String, isLong: true },
    photos: { label: t('signals.changes.photos') },
  };
}

function ChangedValues({ before, after, format, isLong }) {
  const { t } = useTranslation();
  const [beforeText, afterText] = [before, after].map((value) =>
    value ? format(value) : EMPTY_VALUE,
  );
  return (
    <View className={isLong ? 'gap-1.5' : 'flex-row gap-1.5'}>
      <View className={isLong ? undefined : 'flex-1'}>
        <QuotedText label={t('signals.changes.before')} text={beforeText} />
      </View>
      <View className={isLong ? undefined : 'flex-1'}>
        <QuotedText label={t('signals.changes.after')} text={afterText} />
      </View>
    </View>
  );
}

/** What an edit changed since the last approval. `ReviewSignals` shows the query's other states. */
export function ListingChanges({ listing }) {
  const { t } = useTranslation();
  const fields = useChangedFields(listing.currency);
  const { changes = [], addedPhotos } = useReviewSignals(listing).data ?? {};
  if (changes.length === 0) return null;
  return (
    <Card className="mx-gutter mt-gutter px-3.5 pb-3.5 pt-2.5">
      <Section title={t('signals.changes.title')}>
        {changes.map(({ field, before, after }) => (
          <View key={field} className="gap-1.5">
            <Text weight="medium">{fields[field].label}</Text>
            {fields[field].format && (
              <ChangedValues before={before} after={after} {...fields[field]} />
            )}
          </View>
        ))}
        {addedPhotos.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {addedPhotos.map((photo) => (
              <Photo key={photo.url} photo={photo} className="size-20 rounded-control" />
            ))}
          </View>
        )}
      </Section>
    </Card>
  );
}
