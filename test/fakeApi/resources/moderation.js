import { createPage, findById, Refusal } from '../responses';
import { changeListingState } from './ownListings';

function findReviewedListing({ params, body, state }) {
  const listing = findById(state.listings, params.listing_id);
  if (listing.revision !== body.revision) throw new Refusal(409, 'listing_changed');
  return listing;
}

export const moderationResource = {
  handlers: {
    listReviewQueue: ({ state }) => {
      const items = state.listings
        .filter((listing) => listing.state === 'pending' && !listing.isOwn)
        .map((listing) => ({ ownerName: null, isEdit: Boolean(listing.publishedAt), ...listing }));
      return createPage(items, { totalCount: items.length });
    },
    approveListing: (request) =>
      changeListingState(findReviewedListing(request), 'published', {
        publishedAt: '2027-01-05T12:00:00Z',
      }),
    rejectListing: (request) =>
      changeListingState(findReviewedListing(request), 'rejected', {
        rejectReason: request.body.reason,
      }),
  },
};
