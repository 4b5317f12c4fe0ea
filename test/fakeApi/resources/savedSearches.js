import { createSavedSearch } from '../../fixtures/savedSearches';
import { createPage, findById } from '../responses';

export const savedSearchesResource = {
  createState: () => ({ savedSearches: [] }),
  handlers: {
    listSavedSearches: ({ state }) => createPage(state.savedSearches, { maxSearchCount: 10 }),
    createSavedSearch: ({ body: { cityId, type: types = [], ...filters }, state }) => {
      const id = String(Number(state.savedSearches[0]?.id ?? 0) + 1);
      const city = cityId ? findById(state.cities, cityId) : null;
      state.savedSearches.unshift(createSavedSearch({ ...filters, id, city, types }));
      return state.savedSearches[0];
    },
    updateSavedSearch: ({ params, body, state }) =>
      Object.assign(findById(state.savedSearches, params.search_id), body),
    deleteSavedSearch: ({ params, state }) => {
      state.savedSearches = state.savedSearches.filter(({ id }) => id !== params.search_id);
    },
  },
};
