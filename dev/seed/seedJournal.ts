import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { PersonalBean } from '../../domain/beans/types';
import { buildBrewEntry } from '../../domain/journal/buildBrewEntry';
import { computeStreak } from '../../domain/journal/streak';
import type { BrewEntry } from '../../domain/journal/types';
import { POINTS_BY_KIND } from '../../domain/miles/points';
import type { MilesEvent } from '../../domain/miles/types';
import { hashText } from '../../domain/shared/hashText';
import { getLocalDate } from '../../domain/shared/localDate';
import { SEED_BEANS } from './beans/seedBeanCatalog';
import {
  BREW_SERIES,
  PERSONAL_BEAN_ID,
  type BrewSeries,
} from './journal/brewSeries';
import type { SeedContext } from './seedContext';

const USER_ID = 'regular-drinker';

const PERSONAL_BEAN: PersonalBean = {
  id: PERSONAL_BEAN_ID,
  userId: USER_ID,
  name: 'Finca La Loma',
  roasterName: null,
  origin: 'CO',
  process: 'washed',
  roast: 'medium',
  notes: ['panela', 'orange', 'cocoa'],
};

function buildSeriesEntries(
  { setup, hour, rows }: BrewSeries,
  todayMs: number,
): BrewEntry[] {
  const beanName =
    [...SEED_BEANS, PERSONAL_BEAN].find(bean => bean.id === setup.beanId)
      ?.name ?? null;
  return rows.map(
    ([daysAgo, grindSetting, timeS, rating, notes = '', changes]) => {
      const id = `brew-${setup.beanId}-${daysAgo}`;
      const brewedAt = set(subDays(todayMs, daysAgo), {
        hours: hour,
        minutes: hashText(id) % 60,
      }).getTime();
      return buildBrewEntry(
        {
          ...setup,
          beanName,
          grindSetting,
          timeS,
          rating,
          notes,
          brewedAt,
          ...changes,
        },
        { id, userId: USER_ID, createdAt: brewedAt },
      );
    },
  );
}

export async function seedJournal({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  // The later of two dates, so that the streak runs both on this computer and in the user's time zone.
  const todayMs = Math.max(
    now,
    parseISO(getLocalDate(now, 'Europe/Prague')).getTime(),
  );
  const entries = BREW_SERIES.flatMap(series =>
    buildSeriesEntries(series, todayMs),
  );
  const localDates = [...new Set(entries.map(entry => entry.localDate))].sort();

  // The derived data comes first, so that it is complete before the entries' triggers run.
  await writeDocuments<MilesEvent>(
    'milesEvents',
    entries.map(({ id, beanName, createdAt }) => ({
      id: `${USER_ID}_brew_${id}`,
      userId: USER_ID,
      kind: 'brew',
      points: POINTS_BY_KIND.brew,
      refId: id,
      subjectName: beanName,
      createdAt,
    })),
  );
  await writeDocuments('brewDates', [
    { id: USER_ID, userId: USER_ID, localDates },
  ]);
  await writeDocuments('users', [
    { id: USER_ID, ...computeStreak(localDates) },
  ]);
  await writeDocuments('personalBeans', [{ ...PERSONAL_BEAN, updatedAt: now }]);
  await writeDocuments(
    'brewEntries',
    entries.map(entry => ({ ...entry, updatedAt: now })),
  );
}
