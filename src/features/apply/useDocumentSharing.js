import { useDispatch, useSelector } from 'react-redux';

import { useDocuments } from '../documents/documentQueries';
import { draftSaved, selectDraft } from '../drafts/draftsSlice';

export function getSharingDraftKey(listingId) {
  return `documentSharing:${listingId}`;
}

/** Holds which documents go with an application. Until the user chooses, all but the ID do. */
export function useDocumentSharing(listingId) {
  const dispatch = useDispatch();
  const documentsQuery = useDocuments();
  const key = getSharingDraftKey(listingId);
  const choicesById = useSelector((state) => selectDraft(state, key));
  const sharedIds = (documentsQuery.data ?? [])
    .filter(({ id, kind }) => choicesById?.[id] ?? kind !== 'id')
    .map(({ id }) => id);

  function setShared(documentId, isShared) {
    dispatch(draftSaved({ key, values: { ...choicesById, [documentId]: isShared } }));
  }

  return { documentsQuery, sharedIds, setShared };
}
