import type { GlossaryCategory } from '../../../domain/glossary/types';
import type { Tone } from '../../theme/tones';

export const CATEGORY_TONES: Record<GlossaryCategory, Tone> = {
  processing: 'accent',
  equipment: 'secondary',
  term: 'tertiary',
};
