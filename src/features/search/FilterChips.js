import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { CHIP_FILTER_NAMES, isFilterActive } from './searchParams';
import { useFilterValueFormatters } from './useFilterValueFormatters';

const SHEET_FILTER_NAMES = CHIP_FILTER_NAMES.filter((name) => name !== 'registration');

export function FilterChips({ search: { filters, origin, changeFilters }, onOpenFilter }) {
  const { t } = useTranslation();
  const valueFormatters = useFilterValueFormatters(filters.country);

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
