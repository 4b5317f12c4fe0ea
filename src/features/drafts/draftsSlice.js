import { createSlice } from '@reduxjs/toolkit';

/** Unsent input by key, such as `letter:42`. Values are plain JSON. */
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved: (state, { payload: { key, values } }) => {
      state[key] = values;
    },
    draftDiscarded: (state, { payload: key }) => {
      delete state[key];
    },
  },
  selectors: {
    selectDraft: (state, key) => state[key],
  },
});

export const draftsReducer = draftsSlice.reducer;
export const { draftSaved, draftDiscarded } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
