import { isUndefined, omitBy, pick } from 'es-toolkit';
import type { UserPreferences } from '../auth/types';
import { METHODS_BY_BREWER } from '../brewing/brewers';
import type { BrewMethod } from '../brewing/brewMethods';
import type { BrewEntry, BrewPrefill, BrewSetup } from './types';

const DEFAULT_METHOD: BrewMethod = 'v60';

/** Common amounts, for the first brew with a method. */
const DEFAULT_AMOUNTS: Record<
  BrewMethod,
  Pick<BrewSetup, 'doseG' | 'yieldG'>
> = {
  espresso: { doseG: 18, yieldG: 36 },
  v60: { doseG: 15, yieldG: 250 },
  aeropress: { doseG: 15, yieldG: 225 },
  chemex: { doseG: 30, yieldG: 500 },
  kalita: { doseG: 20, yieldG: 320 },
  clever: { doseG: 18, yieldG: 300 },
  frenchPress: { doseG: 30, yieldG: 500 },
  mokaPot: { doseG: 15, yieldG: 150 },
  batchBrew: { doseG: 60, yieldG: 1000 },
  coldBrew: { doseG: 80, yieldG: 1000 },
  siphon: { doseG: 20, yieldG: 300 },
  cezve: { doseG: 7, yieldG: 70 },
};

export function getBrewSetup(source: BrewSetup): BrewSetup {
  return pick(source, [
    'beanId',
    'beanName',
    'recipeId',
    'recipeTitle',
    'method',
    'grinder',
    'grindSetting',
    'doseG',
    'yieldG',
    'timeS',
    'waterTemperatureC',
  ]);
}

/**
 * Returns the setup that a new entry starts from: `prefill` over the last brew with that bean and
 * method, else the last with that method, else the method's defaults. `entries` are newest first.
 */
export function buildInitialSetup(
  entries: readonly BrewEntry[],
  prefill: BrewPrefill,
  user: Pick<UserPreferences, 'gear' | 'grinder'> | null,
): BrewSetup {
  const beanId =
    prefill.beanId === undefined
      ? (entries[0]?.beanId ?? null)
      : prefill.beanId;
  const lastBeanEntry = entries.find(entry => entry.beanId === beanId);
  const brewer = user?.gear[0];
  const method =
    prefill.method ??
    (lastBeanEntry ?? entries[0])?.method ??
    (brewer ? METHODS_BY_BREWER[brewer][0] : DEFAULT_METHOD);
  const template =
    entries.find(entry => entry.beanId === beanId && entry.method === method) ??
    entries.find(entry => entry.method === method);
  const setup: BrewSetup = {
    ...DEFAULT_AMOUNTS[method],
    recipeId: null,
    recipeTitle: null,
    grinder: user?.grinder ?? null,
    grindSetting: '',
    timeS: null,
    waterTemperatureC: null,
    ...(template && getBrewSetup(template)),
    method,
    beanId,
    beanName: lastBeanEntry?.beanName ?? null,
  };
  return { ...setup, ...omitBy(prefill, isUndefined) };
}
