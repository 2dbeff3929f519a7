import { uniq } from 'es-toolkit';
import type { FlavorFamily } from '../../../../domain/beans/flavorNotes';
import { FLAVOR_FAMILY_COLORS } from '../../../theme/colors';
import type { BagColors } from './bagPatterns';

const DARK_FAMILIES: readonly FlavorFamily[] = [
  'berry',
  'driedFruit',
  'cocoa',
  'spice',
  'fermented',
  'roasted',
];
const LIGHT_FILLERS = ['sweet', 'stoneFruit'] as const;
const DARK_FILLERS = ['cocoa', 'spice'] as const;

/** Returns three different colours, of which at least one is light and one is dark. */
export function getBagColors(
  flavorFamilies: readonly FlavorFamily[],
): BagColors {
  const [base = 'nutty'] = flavorFamilies;
  const isBaseDark = DARK_FAMILIES.includes(base);
  const fillers = isBaseDark ? LIGHT_FILLERS : DARK_FILLERS;
  const [, first = fillers[0], ...candidates] = uniq([
    base,
    ...flavorFamilies,
    ...fillers,
  ]);
  const contrastsWithBase = (family: FlavorFamily) =>
    DARK_FAMILIES.includes(family) !== isBaseDark;
  const second =
    candidates.find(
      family => contrastsWithBase(first) || contrastsWithBase(family),
    ) ?? fillers[1];

  return {
    base: FLAVOR_FAMILY_COLORS[base],
    first: FLAVOR_FAMILY_COLORS[first],
    second: FLAVOR_FAMILY_COLORS[second],
  };
}
