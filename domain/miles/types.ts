export type MilesKind =
  'visit' | 'rating' | 'comment' | 'brew' | 'recipe' | 'venueEdit';

export interface MilesEvent {
  id: string;
  userId: string;
  kind: MilesKind;
  points: number;
  refId: string;
  /** The name of the venue, bean or recipe that earned the Miles. */
  subjectName: string | null;
  createdAt: number;
}

/** The server-kept totals that badges are measured against. */
export interface BadgeProgress {
  visitCount: number;
  cityCount: number;
  longestStreakDays: number;
  recipeCount: number;
}

export type BadgeCode =
  | 'firstVisit'
  | 'tenVisits'
  | 'fiftyVisits'
  | 'fiveCities'
  | 'weekStreak'
  | 'tenRecipes';
