import { millisecondsInSecond } from 'date-fns/constants';
import { isSameGrinder } from '../brewing/grinders';
import type { BrewPrefill } from '../journal/types';
import { MAX_DURATION_S } from '../shared/limits';
import { getBrewElapsedMs, type BrewSession } from './brewSession';

/** Returns the brew time of a session whose clock has stopped. */
export function getActualTimeS(session: BrewSession): number {
  return Math.round(
    getBrewElapsedMs(session, session.startedAt) / millisecondsInSecond,
  );
}

/** The grind setting is carried over only when the recipe was written for `userGrinder`. */
export function buildJournalPrefill(
  session: BrewSession,
  userGrinder: string | null,
): BrewPrefill {
  const {
    id,
    title,
    method,
    doseG,
    waterG,
    waterTemperatureC,
    grinder,
    grindSetting,
  } = session.recipe;
  const timeS = getActualTimeS(session);
  return {
    recipeId: id,
    recipeTitle: title,
    method,
    doseG,
    yieldG: waterG,
    waterTemperatureC,
    timeS: timeS >= 1 && timeS <= MAX_DURATION_S ? timeS : null,
    ...(grinder !== null &&
      isSameGrinder(grinder, userGrinder) && {
        grinder: userGrinder,
        grindSetting,
      }),
  };
}
