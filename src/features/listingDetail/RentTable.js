import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { GermanTerm } from '../glossary/GermanTerm';

function RentRow({ label, term, valueText, isTotal = false }) {
  const weight = isTotal ? 'bold' : 'regular';
  return (
    <View className="min-h-10 flex-row items-center gap-gap">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
        <Text weight={weight} color={isTotal ? 'text' : 'muted'}>
          {label}
        </Text>
        <GermanTerm term={term} />
      </View>
      <Text weight={weight} className="max-w-[50%]">
        {valueText}
      </Text>
    </View>
  );
}

export function RentTable({ listing: { coldRent, utilities, warmRent, currency } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (coldRent === null || utilities === null) return null;
  return (
    <View className="border-t border-border pt-1">
      <RentRow
        label={t('listingDetail.coldRent')}
        term="Kaltmiete"
        valueText={formatMoney(coldRent, currency)}
      />
      <RentRow
        label={t('listingDetail.utilities')}
        term="Nebenkosten"
        valueText={
          utilities === 0 ? t('listingDetail.utilitiesNotStated') : formatMoney(utilities, currency)
        }
      />
      <RentRow
        isTotal
        label={t('listingDetail.warmRent')}
        term="Warmmiete"
        valueText={formatMoney(warmRent, currency)}
      />
    </View>
  );
}
