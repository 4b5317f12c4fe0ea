import { createSlice } from '@reduxjs/toolkit';

/** `{ applicationId, clientId, text }` of each message that the server has not confirmed. */
const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState: [],
  reducers: {
    unsentMessageAdded: (state, { payload: message }) => {
      if (!state.some(({ clientId }) => clientId === message.clientId)) state.unshift(message);
    },
    unsentMessageRemoved: (state, { payload: clientId }) =>
      state.filter((message) => message.clientId !== clientId),
  },
  selectors: {
    selectUnsentMessages: (state) => state,
  },
});

export const unsentMessagesReducer = unsentMessagesSlice.reducer;
export const { unsentMessageAdded, unsentMessageRemoved } = unsentMessagesSlice.actions;
export const { selectUnsentMessages } = unsentMessagesSlice.selectors;
