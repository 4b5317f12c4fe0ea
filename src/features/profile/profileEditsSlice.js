import { createSlice, nanoid } from '@reduxjs/toolkit';

/**
 * Edits that the server has not stored, oldest first: `{ id, section, changes, refusal }`.
 * `section` is 'name', 'work' or 'household'. `changes` holds all of that section's fields, so an
 * edit replaces an earlier one of its section. `refusal` is null or `{ code, fieldErrors }`.
 */
const profileEditsSlice = createSlice({
  name: 'profileEdits',
  initialState: [],
  reducers: {
    profileEditQueued: {
      prepare: (edit) => ({ payload: { id: nanoid(), ...edit, refusal: null } }),
      reducer: (state, { payload: newEdit }) => [
        ...state.filter((edit) => edit.section !== newEdit.section),
        newEdit,
      ],
    },
    profileEditRefused: (state, { payload: { id, refusal } }) =>
      state.map((edit) => (edit.id === id ? { ...edit, refusal } : edit)),
    profileEditRemoved: (state, { payload: id }) => state.filter((edit) => edit.id !== id),
  },
  selectors: {
    selectProfileEdits: (state) => state,
    selectNextPendingEdit: (state) => state.find((edit) => !edit.refusal),
  },
});

export const profileEditsReducer = profileEditsSlice.reducer;
export const { profileEditQueued, profileEditRefused, profileEditRemoved } =
  profileEditsSlice.actions;
export const { selectProfileEdits, selectNextPendingEdit } = profileEditsSlice.selectors;
