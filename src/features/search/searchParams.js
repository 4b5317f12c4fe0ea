import { DEFAULT_FILTERS } from './searchSlice';

/** The filters that have a chip, which are all but those of the location. */
export const CHIP_FILTER_NAMES = [
  'registration',
  'types',
  'maxWarmRent',
  'minRooms',
  'minArea',
  'availableFrom',
];

export function isFilterActive(filters, name) {
  return name === 'types' ? filters.types.length > 0 : filters[name] !== DEFAULT_FILTERS[name];
}

export function getActiveFilterNames(filters) {
  return CHIP_FILTER_NAMES.filter((name) => isFilterActive(filters, name));
}

export function getDefaultFilters(names) {
  return Object.fromEntries(names.map((name) => [name, DEFAULT_FILTERS[name]]));
}

/** Returns the query parameters that list and map share. `origin` replaces city and country. */
export function buildFilterParams({ filters, origin }) {
  const { country, city, radiusKm, types, registration, ...limits } = filters;
  const params = {
    ...(origin ? { ...origin, radiusKm } : { country, cityId: city?.id }),
    ...limits,
    type: types.length > 0 ? types : null,
    registration: registration || null,
  };
  return Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== null && value !== undefined),
  );
}

export function buildListParams({ filters, origin, sort }) {
  return { ...buildFilterParams({ filters, origin }), sort };
}
