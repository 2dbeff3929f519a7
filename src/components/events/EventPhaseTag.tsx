import { useTranslation } from 'react-i18next';
import { getEventPhase } from '../../../domain/events/eventSchedule';
import type { EventSummary } from '../../../domain/events/types';
import { useNow } from '../../hooks/time/useNow';
import { Tag } from '../ui/Tag';

const PHASE_TONES = {
  running: 'tertiary',
  ended: 'neutral',
  cancelled: 'error',
} as const;

/** Renders nothing for an upcoming event. */
export function EventPhaseTag({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const phase = getEventPhase(event, useNow());
  return phase === 'upcoming' ? null : (
    <Tag tone={PHASE_TONES[phase]} label={t(`phases.${phase}`)} />
  );
}
