import { createListing, createPhoto } from '../../fixtures/listings';
import { createOwnListing, getOwnerActions, NEUKOELLN } from '../../fixtures/ownListings';
import { createPage, findById } from '../responses';

const STATES = ['draft', 'pending', 'published', 'rejected', 'closed'];

export function changeListingState(listing, state, changes) {
  Object.assign(listing, { state, isAvailable: state === 'published' }, changes);
  listing.allowedActions = listing.isOwn ? getOwnerActions(listing) : [];
  return listing;
}

function applyContent(listing, { lat, lng, ...content }) {
  const photos = content.photoRefs.map((fileRef) => createPhoto(fileRef));
  return Object.assign(listing, content, lat && { lat, lng }, {
    photos,
    coverPhoto: photos[0] ?? null,
    description: content.description ?? '',
    isLocationExact: Boolean(lat),
  });
}

function listOwnListings({ query, state }) {
  const listings = state.listings
    .filter((listing) => listing.isOwn)
    .map((listing) => ({ applicationCount: 0, newApplicationCount: 0, ...listing }));
  const filterByState = (name) => listings.filter((listing) => listing.state === name);
  const counts = Object.fromEntries(STATES.map((name) => [name, filterByState(name).length]));
  return createPage(query.state ? filterByState(query.state) : listings, {
    counts: { ...counts, all: listings.length },
  });
}

export const ownListingsResource = {
  createState: () => ({ postcodePlaces: [NEUKOELLN] }),
  handlers: {
    listOwnListings,
    createListing: ({ body, state }) => {
      const listing = createOwnListing({ id: String(100 + state.listings.length), state: 'draft' });
      state.listings.unshift(applyContent(listing, body));
      return listing;
    },
    updateListing: ({ params, body, state }) => {
      const listing = applyContent(findById(state.listings, params.listing_id), body);
      const targetState = listing.state === 'published' ? 'pending' : listing.state;
      return changeListingState(listing, targetState, { revision: listing.revision + 1 });
    },
    submitListing: ({ params, state }) =>
      changeListingState(findById(state.listings, params.listing_id), 'pending', {
        rejectReason: null,
      }),
    closeListing: ({ params, state }) =>
      changeListingState(findById(state.listings, params.listing_id), 'closed'),
    deleteListing: ({ params, state }) => {
      state.listings = state.listings.filter((listing) => listing.id !== params.listing_id);
    },
    checkListing: () => createListing(),
    listPostcodePlaces: ({ params, state }) =>
      createPage(
        state.postcodePlaces.filter(
          (place) => place.city.country === params.country && place.postcode === params.postcode,
        ),
      ),
  },
};
