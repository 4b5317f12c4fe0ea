import { useSelector } from 'react-redux';

import { combineQueries } from '../../api/combineQueries';
import { useAccount } from '../account/accountQueries';
import { selectProfileEdits } from './profileEditsSlice';
import { useProfile } from './profileQueries';
import { getMissingSteps } from './profileSteps';

/**
 * A query for `QueryView`, whose data is the profile as the user last saved it on this device:
 * with `displayName`, the queued `edits` applied, and `missingSteps`.
 */
export function useEditedProfile() {
  const edits = useSelector(selectProfileEdits);
  return combineQueries([useProfile(), useAccount()], (profile, account) =>
    Object.assign(
      { ...profile, displayName: account.displayName },
      ...edits.map((edit) => edit.changes),
      { edits, missingSteps: getMissingSteps({ profile, account, edits }) },
    ),
  );
}
