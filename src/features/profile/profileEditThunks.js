import { UpdateAccountResponse, UpdateProfileResponse } from '../../api/generated/schemas';
import { ACCOUNT_QUERY_KEY } from '../account/accountQueries';
import {
  profileEditRefused,
  profileEditRemoved,
  selectNextPendingEdit,
  selectProfileEdits,
} from './profileEditsSlice';
import { PROFILE_QUERY_KEY } from './profileQueries';

const ACCOUNT = { path: '/account', schema: UpdateAccountResponse, queryKey: ACCOUNT_QUERY_KEY };
const PROFILE = { path: '/profile', schema: UpdateProfileResponse, queryKey: PROFILE_QUERY_KEY };

function sendEdit({ id, section, changes }) {
  return async (dispatch, getState, { api, queryClient }) => {
    const { path, schema, queryKey } = section === 'name' ? ACCOUNT : PROFILE;
    const response = await api.patch(path, { data: changes, schema });
    // The response is outdated if a newer edit or another user's sign-in has removed this edit.
    if (!selectProfileEdits(getState()).some((edit) => edit.id === id)) return;
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, response);
    dispatch(profileEditRemoved(id));
    queryClient.invalidateQueries({ queryKey: ['standardLetter'] });
    // The profile's `canApply` depends on the account's name.
    if (section === 'name') queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
  };
}

/** Sends the queue in order. Marks a refused edit and continues; rejects on any other failure. */
export function sendPendingEdits() {
  return async (dispatch, getState) => {
    let edit;
    while ((edit = selectNextPendingEdit(getState()))) {
      try {
        await dispatch(sendEdit(edit));
      } catch (error) {
        if (!error.isPermanent) throw error;
        const refusal = { code: error.code, fieldErrors: error.fieldErrors };
        dispatch(profileEditRefused({ id: edit.id, refusal }));
      }
    }
  };
}
