import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../domain/shared/languages';
import type { Appearance } from '../../theme/ThemeProvider';

/** Settings of this phone, whoever is signed in. */
export interface Settings {
  /** Null follows the device's language. */
  language: Language | null;
  appearance: Appearance;
  hasCompletedOnboarding: boolean;
}

const initialState: Settings = {
  language: null,
  appearance: 'system',
  hasCompletedOnboarding: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectSettings: state => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
