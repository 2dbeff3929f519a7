import { sessionSlice } from './auth/sessionSlice';
import { dialInSlice } from './dialIn/dialInSlice';
import { mapSlice } from './map/mapSlice';
import { playerSlice } from './recipes/playerSlice';
import { recipeFiltersSlice } from './recipes/recipeFiltersSlice';
import { settingsSlice } from './settings/settingsSlice';

/** The state of each of these slices is stored on the phone and restored at start-up. */
export const featureSlices = [
  sessionSlice,
  dialInSlice,
  mapSlice,
  playerSlice,
  recipeFiltersSlice,
  settingsSlice,
] as const;
