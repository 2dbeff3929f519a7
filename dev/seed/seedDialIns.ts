import { millisecondsInHour } from 'date-fns/constants';
import { suggestDialIn } from '../../domain/dialIn/suggestDialIn';
import type { DialInAttempt, Shot } from '../../domain/dialIn/types';
import type { SeedContext } from './seedContext';

const SHOTS_BY_BEAN_ID: Record<string, (Shot & { grindSetting: string })[]> = {
  'weir-espresso': [
    { doseG: 18, yieldG: 45, timeS: 19, taste: 'sour', grindSetting: '13' },
    { doseG: 18, yieldG: 37, timeS: 17, taste: 'sour', grindSetting: '13' },
    { doseG: 18, yieldG: 34, timeS: 37, taste: 'bitter', grindSetting: '9' },
    {
      doseG: 18,
      yieldG: 36.5,
      timeS: 29,
      taste: 'balanced',
      grindSetting: '10',
    },
  ],
  'praga-espresso': [
    { doseG: 18, yieldG: 28, timeS: 34, taste: 'sour', grindSetting: '9' },
    { doseG: 18, yieldG: 36, timeS: 39, taste: 'sour', grindSetting: '9' },
  ],
};

export async function seedDialIns({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  const attempts = Object.entries(SHOTS_BY_BEAN_ID).flatMap(([beanId, shots]) =>
    shots.map((shot, index): DialInAttempt => ({
      ...shot,
      id: `${beanId}-shot-${index + 1}`,
      userId: 'regular-drinker',
      beanId,
      suggestion: suggestDialIn(shot).action,
      brewEntryId: null,
      createdAt: now - (shots.length - index) * millisecondsInHour,
    })),
  );
  await writeDocuments('dialIns', attempts);
}
