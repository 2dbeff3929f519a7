const NUMBERED_RANKS = [
  'newcomer',
  'regular',
  'explorer',
  'cupper',
  'brewer',
  'barista',
  'roaster',
  'beanHunter',
  'judge',
  'champion',
] as const;

export type LevelRank = (typeof NUMBERED_RANKS)[number] | 'legend';

/** Returns the title of a 1-based `level`. Every level above 10 is `legend`. */
export function getLevelRank(level: number): LevelRank {
  return NUMBERED_RANKS[level - 1] ?? 'legend';
}
