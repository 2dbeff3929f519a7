import { useTranslation } from 'react-i18next';
import type { MilesEvent } from '../../../domain/miles/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { EarnedMiles } from './EarnedMiles';
import { MILES_KIND_STYLES } from './milesKindStyles';

export function MilesEventRow({ event }: { event: MilesEvent }) {
  const { t } = useTranslation('passport');
  const { formatRelativeTime } = useFormatters();
  const kindName = t(`history.kinds.${event.kind}`);

  return (
    <ListRow
      leading={
        <IconTile {...MILES_KIND_STYLES[event.kind]} size={40} isRound />
      }
      title={event.subjectName ?? kindName}
      subtitle={joinDetails(
        event.subjectName !== null && kindName,
        formatRelativeTime(event.createdAt),
      )}
      trailing={<EarnedMiles points={event.points} />}
    />
  );
}
