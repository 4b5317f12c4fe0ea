import { hashKey } from '@tanstack/react-query';

import { HOME_TYPES } from '../listings/homeTypes';
import { buildFilterParams, CHIP_FILTER_NAMES } from '../search/searchParams';
import { DEFAULT_FILTERS } from '../search/searchSlice';

const STORED_FILTER_NAMES = ['country', 'city', ...CHIP_FILTER_NAMES];

/** Returns the search screen's filters for `savedSearch`. */
export function getFilters(savedSearch) {
  const entries = STORED_FILTER_NAMES.map((name) => [name, savedSearch[name]]);
  return { ...DEFAULT_FILTERS, ...Object.fromEntries(entries) };
}

/** The server stores "all types" and "from 0 m²" as no filter. */
function getFiltersKey(filters) {
  const types = filters.types.length === HOME_TYPES.length ? [] : [...filters.types].sort();
  const minArea = filters.minArea || null;
  return hashKey([buildFilterParams({ filters: { ...filters, types, minArea } })]);
}

export function isSearchSaved(filters, savedSearches) {
  const key = getFiltersKey(filters);
  return savedSearches.some((savedSearch) => getFiltersKey(getFilters(savedSearch)) === key);
}
