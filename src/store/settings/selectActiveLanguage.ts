import { createSelector } from '@reduxjs/toolkit';
import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { selectSettings } from './settingsSlice';

export const selectActiveLanguage = createSelector(
  selectSettings,
  settings => settings.language ?? getDeviceLanguage(),
);
