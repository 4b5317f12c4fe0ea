import { useSelector } from 'react-redux';

import { selectDraft } from '../drafts/draftsSlice';

/** The key of the form's unsaved input. A listing that the server does not have yet has no id. */
export function getListingDraftKey(listingId) {
  return `listing:${listingId ?? 'new'}`;
}

export function useHasUnsavedInput(listingId) {
  return useSelector((state) => Boolean(selectDraft(state, getListingDraftKey(listingId))));
}
