import { useDispatch, useSelector } from 'react-redux';

import { toIsoDate } from '../../utils/dates';
import { getActiveFilterNames, getDefaultFilters } from './searchParams';
import { citySelected, filtersChanged, selectSearch, sortChanged } from './searchSlice';
import { useNearMe } from './useNearMe';

/** A remembered move-in date that has passed would hide every home that became free since. */
function dropPastDate(filters) {
  const hasPassed = filters.availableFrom !== null && filters.availableFrom < toIsoDate(new Date());
  return hasPassed ? { ...filters, availableFrom: null } : filters;
}

/** Returns the current search and the functions that change it. Its parts take it as `search`. */
export function useSearch() {
  const dispatch = useDispatch();
  const stored = useSelector(selectSearch);
  const filters = dropPastDate(stored.filters);
  const changeSort = (sort) => dispatch(sortChanged(sort));
  const changeFilters = (changes) => dispatch(filtersChanged(changes));
  const { origin, isLocating, requestOrigin, clearOrigin } = useNearMe({
    onLocated: () => changeSort('distance'),
  });
  const sortOptions = origin ? ['distance', 'newest', 'warmRent'] : ['newest', 'warmRent'];

  function selectCity(city) {
    clearOrigin();
    dispatch(citySelected(city));
  }

  function replaceFilters(newFilters) {
    clearOrigin();
    changeFilters(newFilters);
    changeSort('newest');
  }

  function clearLocation() {
    clearOrigin();
    changeFilters({ city: null, country: null });
  }

  return {
    filters,
    origin,
    sort: sortOptions.includes(stored.sort) ? stored.sort : 'newest',
    sortOptions,
    recentCities: stored.recentCities,
    isLocating,
    changeFilters,
    replaceFilters,
    resetFilters: () => changeFilters(getDefaultFilters(getActiveFilterNames(filters))),
    changeSort,
    selectCity,
    requestOrigin,
    clearLocation,
  };
}
