import { useSelector } from 'react-redux';

import { useAccount } from '../account/accountQueries';
import { selectHasUnusedNote } from './letterDraftsSlice';

/** True while the note field holds text that the current letter was not generated from. */
export function useHasUnusedNote(listingId) {
  const isNoteVisible = Boolean(useAccount().data?.isLetterWriterAvailable);
  return useSelector((state) => isNoteVisible && selectHasUnusedNote(state, listingId));
}
