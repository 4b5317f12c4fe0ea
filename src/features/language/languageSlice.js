import { createSlice } from '@reduxjs/toolkit';

import { getDeviceLanguageCode } from '../../i18n/languages';

const languageSlice = createSlice({
  name: 'language',
  initialState: { chosenCode: null },
  reducers: {
    languageChosen: (state, { payload: chosenCode }) => ({ chosenCode }),
  },
  selectors: {
    selectLanguageCode: (state) => state.chosenCode ?? getDeviceLanguageCode(),
  },
});

export const languageReducer = languageSlice.reducer;
export const { selectLanguageCode } = languageSlice.selectors;

export function changeLanguage(code) {
  return async (dispatch, getState, { i18n }) => {
    dispatch(languageSlice.actions.languageChosen(code));
    await i18n.changeLanguage(code);
  };
}
