import type { GlossaryCategory } from '../../../domain/glossary/types';
import { LIGHT_COLORS } from '../../theme/colors';
import { createTones, type Tone } from '../../theme/tones';

export const CATEGORY_TONES: Record<GlossaryCategory, Tone> = {
  processing: 'accent',
  equipment: 'secondary',
  term: 'tertiary',
};

const LIGHT_TONES = createTones(LIGHT_COLORS);

/** Light in both themes, because the brown drawings have too little contrast on a dark fill. */
export function getArtworkBackground(category: GlossaryCategory): string {
  return LIGHT_TONES[CATEGORY_TONES[category]].container;
}
