import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { listAllowedActions } from '../../../domain/threads/moderation';
import {
  REPORT_REASONS,
  type ModerationCase,
} from '../../../domain/threads/reportTypes';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDecideCase } from '../../hooks/threads/useDecideCase';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { ModerationCaseHeader } from './ModerationCaseHeader';
import { ModerationEvidence } from './ModerationEvidence';
import { ThreadQueueCard } from './ThreadQueueCard';
import { REPORT_REASON_ICONS } from './reportReasonIcons';

const BUTTON_APPEARANCES = {
  dismiss: { variant: 'outlined' },
  hide: { variant: 'filled', icon: EyeOff },
  hideAndPause: { variant: 'tonal', tone: 'accent', icon: Hourglass },
  restore: { variant: 'tonal', icon: Undo2 },
} as const;

export function ModerationCaseCard({
  moderationCase,
}: {
  moderationCase: ModerationCase;
}) {
  const { reasonCounts } = moderationCase;
  const { t } = useTranslation('threads');
  const { formatNumber } = useFormatters();
  const { decideCase, runningAction } = useDecideCase(moderationCase.id);

  return (
    <ThreadQueueCard
      header={<ModerationCaseHeader moderationCase={moderationCase} />}
    >
      <ModerationEvidence moderationCase={moderationCase} />
      <Row isWrapping>
        {REPORT_REASONS.filter(reason => reasonCounts[reason]).map(reason => (
          <Tag
            key={reason}
            label={joinDetails(
              t(`reasons.${reason}`),
              formatNumber(reasonCounts[reason] ?? 0),
            )}
            icon={REPORT_REASON_ICONS[reason]}
            tone="accent"
          />
        ))}
        {moderationCase.isAuthorReported && (
          <Tag label={t('queue.authorReported')} icon={UserRoundX} />
        )}
        {moderationCase.isAuthorPaused && (
          <Tag label={t('queue.authorPaused')} icon={Hourglass} />
        )}
      </Row>
      <ButtonRow>
        {listAllowedActions(moderationCase).map(action => (
          <Button
            key={action}
            {...BUTTON_APPEARANCES[action]}
            label={t(`queue.actions.${action}`)}
            size="small"
            isBusy={action === runningAction}
            isDisabled={runningAction !== undefined && action !== runningAction}
            onPress={() => decideCase(action)}
          />
        ))}
      </ButtonRow>
    </ThreadQueueCard>
  );
}
