/** Labels are `brewing:methods.<id>`. */
export const BREW_METHODS = [
  'espresso',
  'v60',
  'aeropress',
  'chemex',
  'kalita',
  'clever',
  'frenchPress',
  'mokaPot',
  'batchBrew',
  'coldBrew',
  'siphon',
  'cezve',
] as const;

export type BrewMethod = (typeof BREW_METHODS)[number];
