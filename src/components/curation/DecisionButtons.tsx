import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ReasonButton } from './ReasonButton';

interface DecisionButtonsProps {
  /** Names the item, because every card of a queue has the same button labels. */
  subject: string;
  acceptLabel: string;
  acceptAction: Action<[]>;
  onReject: (reason: string) => Promise<void>;
}

export function DecisionButtons({
  subject,
  acceptLabel,
  acceptAction,
  onReject,
}: DecisionButtonsProps) {
  const { t } = useTranslation('curation');

  return (
    <ButtonRow>
      <ReasonButton
        label={t('reject')}
        subject={subject}
        isDisabled={acceptAction.isRunning}
        onSubmit={onReject}
      />
      <Button
        size="small"
        label={acceptLabel}
        accessibilityLabel={joinDetails(acceptLabel, subject)}
        isBusy={acceptAction.isRunning}
        onPress={acceptAction.run}
      />
    </ButtonRow>
  );
}
