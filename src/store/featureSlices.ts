import { sessionSlice } from './auth/sessionSlice';
import { businessSlice } from './business/businessSlice';
import { dialInSlice } from './dialIn/dialInSlice';
import { mapSlice } from './map/mapSlice';
import { notificationOffersSlice } from './notifications/notificationOffersSlice';
import { playerSlice } from './recipes/playerSlice';
import { recipeFiltersSlice } from './recipes/recipeFiltersSlice';
import { settingsSlice } from './settings/settingsSlice';
import { threadDraftsSlice } from './threads/threadDraftsSlice';

/** The state of each of these slices is stored on the phone and restored at start-up. */
export const featureSlices = [
  sessionSlice,
  businessSlice,
  dialInSlice,
  mapSlice,
  notificationOffersSlice,
  playerSlice,
  recipeFiltersSlice,
  settingsSlice,
  threadDraftsSlice,
] as const;
