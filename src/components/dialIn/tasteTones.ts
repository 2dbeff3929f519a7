import type { ShotTaste } from '../../../domain/dialIn/types';
import type { Tone } from '../../theme/tones';

export const TASTE_TONES: Record<ShotTaste, Tone> = {
  sour: 'secondary',
  balanced: 'tertiary',
  bitter: 'accent',
};
