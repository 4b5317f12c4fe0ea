import { createListing } from '../../fixtures/listings';
import { createPage, findById } from '../responses';

const FILTERS = {
  cityId: (listing, cityId) => listing.cityId === cityId,
  type: (listing, types) => types.includes(listing.type),
  maxWarmRent: (listing, maxWarmRent) => listing.warmRent <= maxWarmRent,
  registration: (listing) => listing.registrationPossible,
  markerLat: (listing, lat) => listing.lat === lat,
};

/** Applies only the filters whose effect a test looks at. Tests of the others read the request. */
function findMatches({ query, state }) {
  const activeFilters = Object.entries(FILTERS).filter(([name]) => query[name]);
  return state.listings.filter(
    (listing) =>
      listing.state === 'published' &&
      activeFilters.every(([name, isMatch]) => isMatch(listing, query[name])),
  );
}

function createMarkers(listings) {
  const points = new Set(listings.map((listing) => listing.lat));
  return [...points].map((lat) => {
    const group = listings.filter((listing) => listing.lat === lat);
    const listingIds = group.map((listing) => listing.id);
    return { ...group[0], verdict: group[0].fairPrice.verdict, count: group.length, listingIds };
  });
}

function createSavedEntry(listing) {
  return {
    listingId: listing.id,
    savedAt: '2027-01-05T10:00:00Z',
    isAvailable: listing.isAvailable,
    listing: listing.state === 'pending' ? null : listing,
  };
}

export const listingsResource = {
  createState: () => ({ listings: [createListing()] }),
  handlers: {
    listListings: (request) => {
      const matches = findMatches(request);
      return createPage(matches, { totalCount: matches.length, isTotalCountCapped: false });
    },
    getListingMap: (request) => {
      const matches = findMatches(request);
      return { markers: createMarkers(matches), clusters: [], totalCount: matches.length };
    },
    getListing: ({ params, state }) => findById(state.listings, params.listing_id),
    listSavedListings: ({ state }) =>
      createPage(state.listings.filter((listing) => listing.isSaved).map(createSavedEntry)),
    saveListing: ({ params, state }) => {
      findById(state.listings, params.listing_id).isSaved = true;
    },
    unsaveListing: ({ params, state }) => {
      findById(state.listings, params.listing_id).isSaved = false;
    },
  },
};
