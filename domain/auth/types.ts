import type { Brewer } from '../brewing/brewers';
import type { BadgeCode, BadgeProgress } from '../miles/types';
import type { Language } from '../shared/languages';
import type { LocalDate } from '../shared/localDate';

export type Role = 'user' | 'owner' | 'curator';

export interface NotificationSettings {
  /** Replies to the user's posts. */
  threadReplies: boolean;
  /** New posts in the threads of the user's venues. */
  venuePosts: boolean;
  wantAlerts: boolean;
  /** Curators' decisions on the user's submissions, claims and edits. */
  decisions: boolean;
}

/** The fields of `users/{uid}` that the user may update. */
export interface UserPreferences {
  displayName: string;
  language: Language;
  timeZone: string;
  gear: Brewer[];
  grinder: string | null;
  tasteProfileOn: boolean;
  notificationSettings: NotificationSettings;
  guidelinesAcceptedAt: number | null;
}

export interface User extends UserPreferences, BadgeProgress {
  id: string;
  /** Mirrors the `role` custom claim. */
  role: Role;
  miles: number;
  level: number;
  badgeCodes: BadgeCode[];
  streakDays: number;
  lastBrewDate: LocalDate | null;
  /** Sessions that signed in before this time, in epoch seconds, are revoked. */
  minAuthTimeS: number;
  createdAt: number;
}
