import { authRoutes, type AuthParamList } from './routes/authRoutes';
import { beansRoutes, type BeansParamList } from './routes/beansRoutes';
import {
  businessRoutes,
  type BusinessParamList,
} from './routes/businessRoutes';
import { checkInRoutes, type CheckInParamList } from './routes/checkInRoutes';
import {
  curationRoutes,
  type CurationParamList,
} from './routes/curationRoutes';
import { dialInRoutes, type DialInParamList } from './routes/dialInRoutes';
import { eventsRoutes, type EventsParamList } from './routes/eventsRoutes';
import { friendsRoutes, type FriendsParamList } from './routes/friendsRoutes';
import {
  glossaryRoutes,
  type GlossaryParamList,
} from './routes/glossaryRoutes';
import { journalRoutes, type JournalParamList } from './routes/journalRoutes';
import { mapRoutes, type MapParamList } from './routes/mapRoutes';
import {
  matchingRoutes,
  type MatchingParamList,
} from './routes/matchingRoutes';
import {
  notificationsRoutes,
  type NotificationsParamList,
} from './routes/notificationsRoutes';
import {
  passportRoutes,
  type PassportParamList,
} from './routes/passportRoutes';
import { recipesRoutes, type RecipesParamList } from './routes/recipesRoutes';
import {
  settingsRoutes,
  type SettingsParamList,
} from './routes/settingsRoutes';
import { shellRoutes, type ShellParamList } from './routes/shellRoutes';
import { threadsRoutes, type ThreadsParamList } from './routes/threadsRoutes';
import { venuesRoutes, type VenuesParamList } from './routes/venuesRoutes';
import type { RouteTable } from './types';

export type FeatureParamList = AuthParamList &
  BeansParamList &
  BusinessParamList &
  CheckInParamList &
  CurationParamList &
  DialInParamList &
  EventsParamList &
  FriendsParamList &
  GlossaryParamList &
  JournalParamList &
  MapParamList &
  MatchingParamList &
  NotificationsParamList &
  PassportParamList &
  RecipesParamList &
  SettingsParamList &
  ShellParamList &
  ThreadsParamList &
  VenuesParamList;

export const routeTable: RouteTable<FeatureParamList> = {
  ...authRoutes,
  ...beansRoutes,
  ...businessRoutes,
  ...checkInRoutes,
  ...curationRoutes,
  ...dialInRoutes,
  ...eventsRoutes,
  ...friendsRoutes,
  ...glossaryRoutes,
  ...journalRoutes,
  ...mapRoutes,
  ...matchingRoutes,
  ...notificationsRoutes,
  ...passportRoutes,
  ...recipesRoutes,
  ...settingsRoutes,
  ...shellRoutes,
  ...threadsRoutes,
  ...venuesRoutes,
};
