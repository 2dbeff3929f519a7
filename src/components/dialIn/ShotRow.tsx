import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { DialInAttempt } from '../../../domain/dialIn/types';
import { useShotLabels } from '../../hooks/dialIn/useShotLabels';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { joinDetails } from '../../utils/joinDetails';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { PendingMark } from '../ui/PendingMark';
import { Tag } from '../ui/Tag';
import { TASTE_TONES } from './tasteTones';

interface ShotRowProps {
  attempt: Overlaid<DialInAttempt>;
  shotNumber: number;
  onDelete: (attempt: DialInAttempt) => void;
}

export function ShotRow({ attempt, shotNumber, onDelete }: ShotRowProps) {
  const { t } = useTranslation('dialIn');
  const { formatRelativeTime } = useFormatters();
  const { formatAmounts } = useShotLabels();

  return (
    <ListRow
      leading={
        <Tag
          label={String(shotNumber)}
          tone={TASTE_TONES[attempt.taste]}
          variant="filled"
        />
      }
      title={formatAmounts(attempt)}
      subtitle={joinDetails(
        t(`tastes.${attempt.taste}`),
        attempt.grindSetting && t('grind', { setting: attempt.grindSetting }),
        formatRelativeTime(attempt.createdAt),
      )}
      trailing={
        <>
          {attempt.isPending && <PendingMark isCompact />}
          <IconButton
            icon={Trash}
            label={t('deleteShot', { number: shotNumber })}
            variant="text"
            size={32}
            onPress={() => onDelete(attempt)}
          />
        </>
      }
    />
  );
}
