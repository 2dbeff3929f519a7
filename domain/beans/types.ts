import type { FlavorNote } from './flavorNotes';
import type { BeanOrigin } from './origins';

export const BEAN_PROCESSES = [
  'washed',
  'natural',
  'honey',
  'anaerobic',
  'other',
] as const;
export type BeanProcess = (typeof BEAN_PROCESSES)[number];

export const ROAST_LEVELS = ['light', 'medium', 'dark'] as const;
export type RoastLevel = (typeof ROAST_LEVELS)[number];

export const SENSORY_AXES = ['acidity', 'body', 'sweetness'] as const;
export type SensoryAxis = (typeof SENSORY_AXES)[number];

export const INTENSITIES = [1, 2, 3, 4, 5] as const;
export const NEUTRAL_INTENSITY = 3;
export type Intensity = (typeof INTENSITIES)[number];

export const MAX_BEAN_NOTE_COUNT = 8;

export type TasteAttributes = Record<SensoryAxis, Intensity>;

/** The traits that a bag's label states. */
export interface StatedTraits {
  process: BeanProcess;
  roast: RoastLevel;
  notes: FlavorNote[];
}

/** The properties of a bean that matching reads. */
export type BeanTraits = StatedTraits & TasteAttributes;

/** `beans/{id}`: a bean in the public catalog. */
export interface Bean extends BeanTraits {
  id: string;
  name: string;
  /** The roaster's venue id; `null` when the roaster has no venue. */
  roasterId: string | null;
  roasterName: string;
  /** The venue whose owners maintain this document. */
  ownerVenueId: string;
  origin: BeanOrigin;
  glossaryTermIds: string[];
}

/** `personalBeans/{id}`: a bag that only its user sees. Only `name` is required. */
export interface PersonalBean {
  id: string;
  userId: string;
  name: string;
  roasterName: string | null;
  origin: BeanOrigin | null;
  process: BeanProcess | null;
  roast: RoastLevel | null;
  notes: FlavorNote[];
}

export type PersonalBeanInput = Omit<PersonalBean, 'id' | 'userId'>;

export type AnyBean = Bean | PersonalBean;

export function isPersonalBean(bean: AnyBean): bean is PersonalBean {
  return 'userId' in bean;
}
