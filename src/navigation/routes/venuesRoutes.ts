import type { Coordinates } from '../../../domain/shared/coordinates';
import type { Venue, VenueEditField } from '../../../domain/venues/types';
import { SuggestChangeScreen } from '../../screens/venues/SuggestChangeScreen';
import { SuggestEditScreen } from '../../screens/venues/SuggestEditScreen';
import { SuggestionsScreen } from '../../screens/venues/SuggestionsScreen';
import { SuggestVenueScreen } from '../../screens/venues/SuggestVenueScreen';
import { VenueScreen } from '../../screens/venues/VenueScreen';
import type { RouteTable } from '../types';

export type VenuesParamList = {
  Venue: { venueId: string };
  SuggestVenue: { position: Coordinates } | undefined;
  SuggestEdit: { venueId: string };
  /** `venue` is the state that the user is correcting; later updates do not reset the form. */
  SuggestChange: { venue: Venue; field: VenueEditField };
  Suggestions: undefined;
};

export const venuesRoutes: RouteTable<VenuesParamList> = {
  Venue: { getComponent: () => VenueScreen, path: 'venue/:venueId' },
  SuggestVenue: {
    getComponent: () => SuggestVenueScreen,
    path: 'suggest-venue',
  },
  SuggestEdit: {
    getComponent: () => SuggestEditScreen,
    path: 'venue/:venueId/suggest-edit',
  },
  SuggestChange: { getComponent: () => SuggestChangeScreen },
  Suggestions: { getComponent: () => SuggestionsScreen, path: 'suggestions' },
};
