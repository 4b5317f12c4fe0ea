import { ACCOUNT_QUERY_KEY } from '../account/accountQueries';
import {
  dataOwnerIdentified,
  selectDataOwnerId,
  selectIsSignedIn,
  sessionEnded,
  sessionStarted,
  userDataCleared,
} from './sessionSlice';

const TOKEN_KEY = 'sessionToken';

export function restoreSession() {
  return async (dispatch, getState, { services }) => {
    const token = await services.secureStore.getItem(TOKEN_KEY);
    if (token) dispatch(sessionStarted(token));
  };
}

/** Takes the response of `POST /auth/verify`. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { services, queryClient }) => {
    if (selectDataOwnerId(getState()) !== user.id) dispatch(userDataCleared());
    dispatch(dataOwnerIdentified(user.id));
    await services.secureStore.setItem(TOKEN_KEY, token);
    // A request of the previous session may have written to the cache after that session ended.
    queryClient.removeQueries();
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
    dispatch(sessionStarted(token));
  };
}

async function clearTokenAndCaches({ services, queryClient, persister }) {
  queryClient.clear();
  await services.secureStore.removeItem(TOKEN_KEY);
  await persister.removeClient();
  await services.files.clearCache();
}

/** Handles a 401. Drafts and queued edits stay for the same user's next sign-in. */
export function expireSession() {
  return async (dispatch, getState, dependencies) => {
    if (!selectIsSignedIn(getState())) return;
    dispatch(sessionEnded({ hasExpired: true }));
    await clearTokenAndCaches(dependencies);
  };
}

/** Removes everything of the user from the device, after sign-out or account deletion. */
export function endSession() {
  return async (dispatch, getState, dependencies) => {
    dispatch(sessionEnded({ hasExpired: false }));
    dispatch(userDataCleared());
    await clearTokenAndCaches(dependencies);
  };
}

/** Signs out at once, also offline. The server revokes the token if it can be reached. */
export function signOut() {
  return async (dispatch, getState, { api }) => {
    const revocation = api.post('/auth/sign-out');
    await Promise.all([dispatch(endSession()), Promise.allSettled([revocation])]);
  };
}
