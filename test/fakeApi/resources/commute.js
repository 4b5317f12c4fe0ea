import { createCommutePlace } from '../../fixtures/commute';
import { createPage, findById } from '../responses';

export const commuteResource = {
  createState: () => ({ commutePlaces: [], commuteEstimate: { distanceKm: 6.2, minutes: 31 } }),
  handlers: {
    listCommutePlaces: ({ state }) => createPage(state.commutePlaces, { maxPlaceCount: 5 }),
    createCommutePlace: ({ body, state }) => {
      const id = String(state.commutePlaces.length + 1);
      const place = createCommutePlace({ id, country: null, postcode: null, ...body });
      state.commutePlaces.push(place);
      return place;
    },
    updateCommutePlace: ({ params, body, state }) =>
      Object.assign(findById(state.commutePlaces, params.place_id), body),
    deleteCommutePlace: ({ params, state }) => {
      state.commutePlaces = state.commutePlaces.filter((place) => place.id !== params.place_id);
    },
    listCommutes: ({ state }) =>
      createPage(state.commutePlaces.map((place) => ({ place, ...state.commuteEstimate }))),
  },
};
