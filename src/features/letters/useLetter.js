import { useSelector } from 'react-redux';

import { useAccount } from '../account/accountQueries';
import { BLANK_LETTER, createLetter } from './letter';
import { selectLetter } from './letterDraftsSlice';
import { useStandardLetter } from './letterQueries';

/**
 * Returns the letter that Send would send: the user's draft, or else the standard letter. It is
 * blank while there is neither, and `standardLetterQuery` then says why.
 */
export function useLetter(listingId) {
  const language = useAccount().data?.language;
  const draftLetter = useSelector((state) => selectLetter(state, listingId));
  const standardLetterQuery = useStandardLetter(listingId);
  const standardLetter =
    standardLetterQuery.data &&
    createLetter(standardLetterQuery.data, { source: 'manual', language });
  return { letter: draftLetter ?? standardLetter ?? BLANK_LETTER, standardLetterQuery };
}
