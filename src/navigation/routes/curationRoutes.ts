import type { CoffeeEvent } from '../../../domain/events/types';
import { CityStampEditorScreen } from '../../screens/curation/CityStampEditorScreen';
import { CityStampsScreen } from '../../screens/curation/CityStampsScreen';
import { ClaimQueueScreen } from '../../screens/curation/ClaimQueueScreen';
import { CuratedVenueScreen } from '../../screens/curation/CuratedVenueScreen';
import { CuratorScreen } from '../../screens/curation/CuratorScreen';
import { EditQueueScreen } from '../../screens/curation/EditQueueScreen';
import { FestivalEditorScreen } from '../../screens/curation/FestivalEditorScreen';
import { FestivalsScreen } from '../../screens/curation/FestivalsScreen';
import { ListedVenuesScreen } from '../../screens/curation/ListedVenuesScreen';
import { VenueQueueScreen } from '../../screens/curation/VenueQueueScreen';
import { VenueVettingScreen } from '../../screens/curation/VenueVettingScreen';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type CurationParamList = {
  Curator: undefined;
  VenueQueue: undefined;
  ClaimQueue: undefined;
  EditQueue: undefined;
  ListedVenues: undefined;
  CuratedVenue: { venueId: string };
  VenueVetting: { venueId: string };
  Festivals: undefined;
  FestivalEditor: { event?: CoffeeEvent };
  CityStamps: undefined;
  CityStampEditor: { citySlug: string };
};

export const curationRoutes: RouteTable<CurationParamList> = {
  Curator: { getComponent: () => CuratorScreen, path: 'curator' },
  VenueQueue: {
    getComponent: () => VenueQueueScreen,
    path: 'curator/submissions',
  },
  ClaimQueue: { getComponent: () => ClaimQueueScreen, path: 'curator/claims' },
  EditQueue: { getComponent: () => EditQueueScreen, path: 'curator/edits' },
  ListedVenues: {
    getComponent: () => ListedVenuesScreen,
    path: 'curator/venues',
  },
  CuratedVenue: {
    getComponent: () => CuratedVenueScreen,
    path: 'curator/venues/:venueId',
  },
  VenueVetting: {
    getComponent: () => VenueVettingScreen,
    path: 'curator/venues/:venueId/listing',
    options: MODAL_OPTIONS,
  },
  Festivals: { getComponent: () => FestivalsScreen, path: 'curator/festivals' },
  FestivalEditor: {
    getComponent: () => FestivalEditorScreen,
    options: MODAL_OPTIONS,
  },
  CityStamps: { getComponent: () => CityStampsScreen, path: 'curator/stamps' },
  CityStampEditor: {
    getComponent: () => CityStampEditorScreen,
    path: 'curator/stamps/:citySlug',
    options: MODAL_OPTIONS,
  },
};
