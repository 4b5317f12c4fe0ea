import { createSlice } from '@reduxjs/toolkit';

/**
 * `letter` is null until the user edits or replaces the standard letter. `previousLetters` holds
 * what each generated letter replaced, the newest last. A generated letter's `sourceNote` is the
 * note that it was written from.
 */
const EMPTY_DRAFT = { note: '', letter: null, previousLetters: [] };

function createDraftReducer(updateDraft) {
  return (state, { payload }) => {
    const draft = state[payload.listingId] ?? EMPTY_DRAFT;
    state[payload.listingId] = { ...draft, ...updateDraft(draft, payload) };
  };
}

/** Unsent letters by listing id. A letter that arrives after its sheet was closed is kept too. */
const letterDraftsSlice = createSlice({
  name: 'letterDrafts',
  initialState: {},
  reducers: {
    noteChanged: createDraftReducer((draft, { note }) => ({ note })),
    letterEdited: createDraftReducer((draft, { letter }) => ({ letter })),
    letterGenerated: createDraftReducer((draft, { letter }) => ({
      letter,
      previousLetters: [...draft.previousLetters, draft.letter],
    })),
    generationUndone: createDraftReducer(({ previousLetters }) => ({
      letter: previousLetters.at(-1) ?? null,
      previousLetters: previousLetters.slice(0, -1),
    })),
    letterDraftDiscarded: (state, { payload: { listingId } }) => {
      delete state[listingId];
    },
  },
  selectors: {
    selectNote: (state, listingId) => (state[listingId] ?? EMPTY_DRAFT).note,
    selectLetter: (state, listingId) => (state[listingId] ?? EMPTY_DRAFT).letter,
    selectHasUnusedNote: (state, listingId) => {
      const { note, letter } = state[listingId] ?? EMPTY_DRAFT;
      return note.trim() !== '' && note.trim() !== letter?.sourceNote;
    },
    selectCanUndo: (state, listingId) => state[listingId]?.previousLetters.length > 0,
  },
});

export const letterDraftsReducer = letterDraftsSlice.reducer;
export const {
  noteChanged,
  letterEdited,
  letterGenerated,
  generationUndone,
  letterDraftDiscarded,
} = letterDraftsSlice.actions;
export const { selectNote, selectLetter, selectHasUnusedNote, selectCanUndo } =
  letterDraftsSlice.selectors;
