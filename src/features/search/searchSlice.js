import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_CITY_COUNT = 4;

export const DEFAULT_FILTERS = {
  country: null,
  city: null,
  radiusKm: 5,
  types: [],
  maxWarmRent: null,
  minArea: null,
  minRooms: null,
  availableFrom: null,
  registration: false,
};

/** This slice is stored on the device, so it never holds the user's position. */
const searchSlice = createSlice({
  name: 'search',
  initialState: { filters: DEFAULT_FILTERS, sort: 'newest', recentCities: [] },
  reducers: {
    filtersChanged: (state, { payload: changes }) => {
      state.filters = mergeFilters(state.filters, changes);
    },
    citySelected: (state, { payload: city }) => {
      Object.assign(state.filters, { city, country: city.country });
      const otherCities = state.recentCities.filter(({ id }) => id !== city.id);
      state.recentCities = [city, ...otherCities].slice(0, MAX_RECENT_CITY_COUNT);
    },
    sortChanged: (state, { payload: sort }) => {
      state.sort = sort;
    },
  },
  selectors: {
    selectSearch: (state) => state,
  },
});

/** Choosing another country drops the city, because the two together would match nothing. */
export function mergeFilters(filters, changes) {
  const merged = { ...filters, ...changes };
  return merged.city?.country === merged.country ? merged : { ...merged, city: null };
}

export const searchReducer = searchSlice.reducer;
export const { filtersChanged, citySelected, sortChanged } = searchSlice.actions;
export const { selectSearch } = searchSlice.selectors;
