import type { EventKind } from '../../../domain/events/types';
import type { Tone } from '../../theme/tones';

export const EVENT_KIND_TONES: Record<EventKind, Tone> = {
  cupping: 'tertiary',
  workshop: 'secondary',
  festival: 'accent',
};
