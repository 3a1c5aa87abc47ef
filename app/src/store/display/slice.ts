import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const LANGUAGE_CHOICES = ['system', 'pt', 'en'] as const;

export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

/** Says nothing of the citizen, so it is kept in the clear and never wiped. */
export interface DisplayState {
  language: LanguageChoice;
}

export const displaySlice = createSlice({
  name: 'display',
  initialState: {language: 'system'} as DisplayState,
  reducers: {
    languageChosen(state, {payload}: PayloadAction<LanguageChoice>) {
      state.language = payload;
    },
  },
  selectors: {selectLanguage: state => state.language},
});

export const {languageChosen} = displaySlice.actions;
export const {selectLanguage} = displaySlice.selectors;
