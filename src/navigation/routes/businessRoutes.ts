import type { Bean } from '../../../domain/beans/types';
import type { VenueCode } from '../../../domain/checkIn/qrPayload';
import type { CoffeeEvent } from '../../../domain/events/types';
import { BarManagerScreen } from '../../screens/business/BarManagerScreen';
import { BeanEditorScreen } from '../../screens/business/BeanEditorScreen';
import { BusinessScreen } from '../../screens/business/BusinessScreen';
import { ClaimVenueScreen } from '../../screens/business/ClaimVenueScreen';
import { CodeCheckScreen } from '../../screens/business/CodeCheckScreen';
import { EventEditorScreen } from '../../screens/business/EventEditorScreen';
import { EventManagerScreen } from '../../screens/business/EventManagerScreen';
import { VenueCodeScreen } from '../../screens/business/VenueCodeScreen';
import { VenueDetailsScreen } from '../../screens/business/VenueDetailsScreen';
import { VenueMarkScreen } from '../../screens/business/VenueMarkScreen';
import { VenueRecipesScreen } from '../../screens/business/VenueRecipesScreen';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type BusinessParamList = {
  Business: undefined;
  ClaimVenue: { venueId: string };
  /** `pickedBeanId` opens the sheet that puts that bean on bar. */
  BarManager: { venueId: string; pickedBeanId?: string };
  BeanEditor: { venueId: string; bean?: Bean; initialName?: string };
  EventManager: { venueId: string };
  EventEditor: { venueId: string; event?: CoffeeEvent };
  VenueRecipes: { venueId: string };
  VenueDetails: { venueId: string };
  VenueCode: { venueId: string };
  VenueMark: { venueId: string };
  CodeCheck: { venueName: string; code: VenueCode };
};

export const businessRoutes: RouteTable<BusinessParamList> = {
  Business: { getComponent: () => BusinessScreen, path: 'business' },
  ClaimVenue: {
    getComponent: () => ClaimVenueScreen,
    path: 'venue/:venueId/claim',
    options: MODAL_OPTIONS,
  },
  BarManager: {
    getComponent: () => BarManagerScreen,
    path: 'business/:venueId/bar',
  },
  BeanEditor: { getComponent: () => BeanEditorScreen, options: MODAL_OPTIONS },
  EventManager: {
    getComponent: () => EventManagerScreen,
    path: 'business/:venueId/events',
  },
  EventEditor: {
    getComponent: () => EventEditorScreen,
    options: MODAL_OPTIONS,
  },
  VenueRecipes: {
    getComponent: () => VenueRecipesScreen,
    path: 'business/:venueId/recipes',
  },
  VenueDetails: {
    getComponent: () => VenueDetailsScreen,
    path: 'business/:venueId/details',
    options: MODAL_OPTIONS,
  },
  VenueCode: {
    getComponent: () => VenueCodeScreen,
    path: 'business/:venueId/code',
  },
  VenueMark: {
    getComponent: () => VenueMarkScreen,
    path: 'business/:venueId/mark',
    options: MODAL_OPTIONS,
  },
  CodeCheck: { getComponent: () => CodeCheckScreen, options: MODAL_OPTIONS },
};
