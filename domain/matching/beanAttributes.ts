import { FLAVOR_FAMILIES, getFlavorFamilies } from '../beans/flavorNotes';
import {
  BEAN_PROCESSES,
  ROAST_LEVELS,
  SENSORY_AXES,
  type BeanTraits,
  type Intensity,
  type SensoryAxis,
} from '../beans/types';
import {
  INTENSITY_BANDS,
  type BeanAttribute,
  type IntensityBand,
} from './types';

const BAND_BY_INTENSITY: Record<Intensity, IntensityBand> = {
  1: 'low',
  2: 'low',
  3: 'medium',
  4: 'high',
  5: 'high',
};

/** Every attribute, the most descriptive kinds first. */
export const BEAN_ATTRIBUTES: BeanAttribute[] = [
  ...FLAVOR_FAMILIES.map(family => `family.${family}` as const),
  ...BEAN_PROCESSES.map(process => `process.${process}` as const),
  ...ROAST_LEVELS.map(roast => `roast.${roast}` as const),
  ...SENSORY_AXES.flatMap(axis =>
    INTENSITY_BANDS.map(band => `${axis}.${band}` as const),
  ),
];

export function getAxisAttribute(
  axis: SensoryAxis,
  intensity: Intensity,
): BeanAttribute {
  return `${axis}.${BAND_BY_INTENSITY[intensity]}`;
}

/** Returns the attributes of `bean`. Several notes of one family count once. */
export function getBeanAttributes(bean: BeanTraits): BeanAttribute[] {
  return [
    ...SENSORY_AXES.map(axis => getAxisAttribute(axis, bean[axis])),
    `roast.${bean.roast}`,
    `process.${bean.process}`,
    ...getFlavorFamilies(bean.notes).map(family => `family.${family}` as const),
  ];
}
