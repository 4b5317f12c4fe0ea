import { createAction, createSlice } from '@reduxjs/toolkit';

/** Resets every slice that belongs to one user. */
export const userDataCleared = createAction('session/userDataCleared');

/** Carries the id of the user whose account the server has deleted. */
export const accountDeleted = createAction('session/accountDeleted');

const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, hasExpired: false },
  reducers: {
    sessionStarted: (state, { payload: token }) => ({ token, hasExpired: false }),
    sessionEnded: (state, { payload: { hasExpired } }) => ({ token: null, hasExpired }),
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

/** Names the user whose drafts and queued edits are stored. It outlives an expired session. */
const dataOwnerSlice = createSlice({
  name: 'dataOwner',
  initialState: { userId: null },
  reducers: {
    dataOwnerIdentified: (state, { payload: userId }) => ({ userId }),
  },
  selectors: {
    selectDataOwnerId: (state) => state.userId,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectIsSignedIn, selectHasSessionExpired } = sessionSlice.selectors;

export const dataOwnerReducer = dataOwnerSlice.reducer;
export const { dataOwnerIdentified } = dataOwnerSlice.actions;
export const { selectDataOwnerId } = dataOwnerSlice.selectors;
