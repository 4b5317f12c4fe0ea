import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBox } from '../../components/IconBox';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { toIsoDate } from '../../utils/dates';
import { GermanTerm } from '../glossary/GermanTerm';

/** Renders nothing for a `value` that a draft or a cached card lacks. */
function FactTile({ icon, label, value, formatValue, term }) {
  if (value === null || value === undefined) return null;
  return (
    <View className="w-1/2 flex-row items-center gap-2.5 pe-1">
      <IconBox icon={icon} />
      <View className="flex-1">
        <Text weight="medium">{formatValue(value)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption" color="muted" className="shrink">
            {label}
          </Text>
          {term && <GermanTerm term={term} />}
        </View>
      </View>
    </View>
  );
}

export function FactTiles({ listing }) {
  const { t } = useTranslation();
  const { formatArea, formatDate, formatMoney, formatNumber } = useFormatters();
  const formatStartDate = (date) =>
    date > toIsoDate(new Date()) ? formatDate(date) : t('listingDetail.immediately');
  return (
    <View className="flex-row flex-wrap gap-y-gap">
      <FactTile
        icon="ruler-square"
        label={listing.type === 'room' ? t('listingDetail.roomArea') : t('listingDetail.area')}
        value={listing.areaM2}
        formatValue={formatArea}
      />
      <FactTile
        icon="door"
        label={t('listingDetail.rooms')}
        value={listing.rooms}
        formatValue={formatNumber}
      />
      <FactTile
        icon="calendar-start"
        label={t('listingDetail.availableFrom')}
        value={listing.availableFrom}
        formatValue={formatStartDate}
      />
      <FactTile
        icon="calendar-end"
        label={t('listingDetail.availableUntil')}
        value={listing.availableUntil}
        formatValue={formatDate}
      />
      <FactTile
        icon="safe"
        label={t('listingDetail.deposit')}
        term="Kaution"
        value={listing.deposit}
        formatValue={(amount) => formatMoney(amount, listing.currency)}
      />
    </View>
  );
}
