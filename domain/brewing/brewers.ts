import type { BrewMethod } from './brewMethods';

/** The methods that each brewer can make; the first is its usual one. Labels are `brewing:brewers.<id>`. */
export const METHODS_BY_BREWER = {
  v60: ['v60'],
  aeropress: ['aeropress'],
  frenchPress: ['frenchPress', 'coldBrew'],
  espressoMachine: ['espresso'],
  mokaPot: ['mokaPot'],
  chemex: ['chemex'],
  kalitaWave: ['kalita'],
  origami: ['v60', 'kalita'],
  cleverDripper: ['clever'],
  harioSwitch: ['clever', 'v60'],
  filterMachine: ['batchBrew'],
  leverEspresso: ['espresso'],
  coldBrewJar: ['coldBrew'],
  siphon: ['siphon'],
  cezve: ['cezve'],
} as const satisfies Record<string, readonly [BrewMethod, ...BrewMethod[]]>;

export type Brewer = keyof typeof METHODS_BY_BREWER;

export const BREWERS = Object.keys(METHODS_BY_BREWER) as Brewer[];
