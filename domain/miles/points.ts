import type { MilesKind } from './types';

export const POINTS_BY_KIND: Record<MilesKind, number> = {
  visit: 20,
  rating: 10,
  comment: 5,
  brew: 5,
  recipe: 15,
  venueEdit: 10,
};

/** The number of events per calendar day that earn Miles. Other kinds have no cap. */
export const DAILY_CAP_BY_KIND: Partial<Record<MilesKind, number>> = {
  comment: 5,
  brew: 3,
};
