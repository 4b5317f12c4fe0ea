import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { useFormatters } from '../../i18n/useFormatters';
import { CHIP_FILTER_NAMES, getRentCurrency, isFilterActive } from './searchParams';

const SHEET_FILTER_NAMES = CHIP_FILTER_NAMES.filter((name) => name !== 'registration');

/** Returns, by filter name, the function that words an active filter's value. */
function useValueFormatters(country) {
  const { t } = useTranslation();
  const { formatArea, formatDate, formatMoney, joinParts } = useFormatters();
  return {
    radiusKm: (value) => t('units.kilometers', { value }),
    types: (types) => joinParts(types.map((type) => t(`homeTypes.${type}`))),
    maxWarmRent: (amount) =>
      t('search.atMost', { value: formatMoney(amount, getRentCurrency(country)) }),
    minRooms: (count) => t('search.roomsAtLeast', { count }),
    minArea: (areaM2) => t('search.atLeast', { value: formatArea(areaM2) }),
    availableFrom: (date) => t('search.byDate', { date: formatDate(date) }),
  };
}

export function FilterChips({ search: { filters, origin, changeFilters }, onOpenFilter }) {
  const { t } = useTranslation();
  const valueFormatters = useValueFormatters(filters.country);

  function renderChip(name, isActive) {
    return (
      <Chip
        key={name}
        label={isActive ? valueFormatters[name](filters[name]) : t(`search.chips.${name}`)}
        trailingIcon="chevron-down"
        isSelected={isActive}
        onPress={() => onOpenFilter(name)}
      />
    );
  }

  return (
    <ChipRow>
      {origin && renderChip('radiusKm', true)}
      <Chip
        role="checkbox"
        label={t('search.chips.registration')}
        icon={filters.registration ? 'check' : undefined}
        isSelected={filters.registration}
        onPress={() => changeFilters({ registration: !filters.registration })}
      />
      {SHEET_FILTER_NAMES.map((name) => renderChip(name, isFilterActive(filters, name)))}
    </ChipRow>
  );
}
