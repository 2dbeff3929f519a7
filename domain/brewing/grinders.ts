import { normalizeSearchText } from '../shared/normalizeSearchText';

/** Common grinders, by product name. A `grinder` field holds one of these or the user's own text. */
export const GRINDERS = [
  '1Zpresso J-Ultra',
  '1Zpresso JX-Pro',
  '1Zpresso K-Ultra',
  '1Zpresso ZP6',
  'Baratza Encore',
  'Baratza Sette 270',
  'Baratza Virtuoso+',
  'Comandante C40',
  'DF64',
  'Eureka Mignon',
  'Fellow Ode',
  'Fellow Opus',
  'Hario Skerton',
  'Kingrinder K6',
  'Kinu M47',
  'Mahlkönig EK43',
  'Mahlkönig X54',
  'Niche Zero',
  'Porlex Mini',
  'Sage Smart Grinder Pro',
  'Timemore C2',
  'Timemore C3',
  'Timemore Sculptor 078',
  'Wilfa Svart',
  'Wilfa Uniform',
] as const;

/** Returns the same key for `JX-Pro` and `jx pro`, and an empty key for null. */
export function normalizeGrinderName(name: string | null): string {
  return normalizeSearchText(name ?? '').replace(/[\s-]/g, '');
}

export function isSameGrinder(
  name: string | null,
  otherName: string | null,
): boolean {
  return normalizeGrinderName(name) === normalizeGrinderName(otherName);
}
