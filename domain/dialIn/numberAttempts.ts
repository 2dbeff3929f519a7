import { sortBy } from 'es-toolkit';
import type { DialInAttempt, NumberedAttempt } from './types';

/** Returns `attempts` oldest first, numbered consecutively from `firstShotNumber`. */
export function numberAttempts(
  attempts: DialInAttempt[],
  firstShotNumber: number,
): NumberedAttempt[] {
  return sortBy(attempts, ['createdAt']).map((attempt, index) => ({
    ...attempt,
    shotNumber: firstShotNumber + index,
  }));
}
