import { BERLIN, VIENNA } from '../../fixtures/cities';
import { createPage } from '../responses';

export const citiesResource = {
  createState: () => ({ cities: [BERLIN, VIENNA] }),
  handlers: {
    listCities: ({ query, state }) =>
      createPage(state.cities.filter((city) => city.name.startsWith(query.query))),
  },
};
