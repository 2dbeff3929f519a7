import { meanBy } from 'es-toolkit';
import {
  getFlavorFamily,
  isFlavorNote,
  type FlavorFamily,
} from './flavorNotes';
import { roundToIntensity } from './roundToIntensity';
import {
  NEUTRAL_INTENSITY,
  type BeanProcess,
  type BeanTraits,
  type Intensity,
  type RoastLevel,
  type SensoryAxis,
  type StatedTraits,
  type TasteAttributes,
} from './types';

/** Offsets from `NEUTRAL_INTENSITY`, in steps of the 1–5 scale. */
type AxisOffsets = Record<SensoryAxis, number>;

const FAMILY_OFFSETS: Record<FlavorFamily, AxisOffsets> = {
  berry: { acidity: 1.1, body: 0, sweetness: 0.4 },
  citrus: { acidity: 1.5, body: -0.6, sweetness: -0.4 },
  stoneFruit: { acidity: 0.5, body: 0, sweetness: 0.7 },
  tropical: { acidity: 0.9, body: 0, sweetness: 1 },
  driedFruit: { acidity: -0.3, body: 0.8, sweetness: 0.9 },
  floral: { acidity: 0.4, body: -1.4, sweetness: 0.2 },
  sweet: { acidity: -0.6, body: 0.4, sweetness: 1.5 },
  cocoa: { acidity: -1, body: 1.1, sweetness: 0.3 },
  nutty: { acidity: -1.1, body: 0.4, sweetness: 0.1 },
  spice: { acidity: -0.4, body: 0.6, sweetness: -0.4 },
  fermented: { acidity: 0.4, body: 0.7, sweetness: 0.3 },
  green: { acidity: 0.6, body: -0.5, sweetness: -1.1 },
  roasted: { acidity: -1.3, body: 1.2, sweetness: -1.2 },
};

const PROCESS_OFFSETS: Record<BeanProcess, AxisOffsets> = {
  washed: { acidity: 0.3, body: -0.3, sweetness: -0.1 },
  natural: { acidity: -0.2, body: 0.4, sweetness: 0.5 },
  honey: { acidity: -0.2, body: 0.2, sweetness: 0.7 },
  anaerobic: { acidity: 0.1, body: 0.4, sweetness: 0.6 },
  other: { acidity: 0, body: 0, sweetness: 0 },
};

const ROAST_OFFSETS: Record<RoastLevel, AxisOffsets> = {
  light: { acidity: 0.6, body: -0.4, sweetness: 0 },
  medium: { acidity: -0.1, body: 0.1, sweetness: 0.2 },
  dark: { acidity: -1, body: 0.8, sweetness: -0.5 },
};

/** Proposes the three axes from what a bag's label states. */
export function estimateTasteAttributes({
  notes,
  process,
  roast,
}: StatedTraits): TasteAttributes {
  const families = notes.filter(isFlavorNote).map(getFlavorFamily);

  function estimateAxis(axis: SensoryAxis): Intensity {
    const noteOffset =
      families.length > 0
        ? meanBy(families, family => FAMILY_OFFSETS[family][axis])
        : 0;
    return roundToIntensity(
      NEUTRAL_INTENSITY +
        noteOffset +
        PROCESS_OFFSETS[process][axis] +
        ROAST_OFFSETS[roast][axis],
    );
  }

  return {
    acidity: estimateAxis('acidity'),
    body: estimateAxis('body'),
    sweetness: estimateAxis('sweetness'),
  };
}

/** Returns `bean` if it has the three axes, and otherwise a copy with estimated ones. */
export function completeBeanTraits(
  bean: BeanTraits | StatedTraits,
): BeanTraits {
  return 'acidity' in bean
    ? bean
    : { ...bean, ...estimateTasteAttributes(bean) };
}
