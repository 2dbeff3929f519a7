import { useTranslation } from 'react-i18next';
import type { MilesEvent } from '../../../domain/miles/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { MilesRow } from './MilesRow';

export function MilesEventRow({ event }: { event: MilesEvent }) {
  const { t } = useTranslation('passport');
  const { formatRelativeTime } = useFormatters();
  const kindName = t(`history.kinds.${event.kind}`);

  return (
    <MilesRow
      kind={event.kind}
      points={event.points}
      title={event.subjectName ?? kindName}
      subtitle={joinDetails(
        event.subjectName !== null && kindName,
        formatRelativeTime(event.createdAt),
      )}
    />
  );
}
