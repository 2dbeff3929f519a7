import type { BadgeCode, BadgeProgress } from './types';

export interface BadgeRule {
  code: BadgeCode;
  metric: keyof BadgeProgress;
  threshold: number;
}

export const BADGE_RULES: readonly BadgeRule[] = [
  { code: 'firstVisit', metric: 'visitCount', threshold: 1 },
  { code: 'tenVisits', metric: 'visitCount', threshold: 10 },
  { code: 'fiftyVisits', metric: 'visitCount', threshold: 50 },
  { code: 'fiveCities', metric: 'cityCount', threshold: 5 },
  { code: 'weekStreak', metric: 'longestStreakDays', threshold: 7 },
  { code: 'tenRecipes', metric: 'recipeCount', threshold: 10 },
];

export function listReachedBadges(progress: BadgeProgress): BadgeCode[] {
  return BADGE_RULES.filter(
    rule => progress[rule.metric] >= rule.threshold,
  ).map(rule => rule.code);
}
