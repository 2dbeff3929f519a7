import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportQueueTab } from '../../../domain/threads/reportTypes';
import { QueueScreen } from '../../components/curation/QueueScreen';
import { ModerationCaseCard } from '../../components/threads/ModerationCaseCard';
import { useModerationCases } from '../../hooks/threads/useModerationCases';

const TABS: ReportQueueTab[] = ['open', 'hidden'];

export function ReportQueueScreen() {
  const { t } = useTranslation('threads');
  const [status, setStatus] = useState<ReportQueueTab>('open');

  return (
    <QueueScreen
      title={t('queue.title')}
      tabs={{
        options: TABS.map(value => ({ value, label: t(`queue.${value}.tab`) })),
        value: status,
        onChange: setStatus,
      }}
      resource={useModerationCases(status)}
      renderItem={moderationCase => (
        <ModerationCaseCard moderationCase={moderationCase} />
      )}
      emptyTitle={t(`queue.${status}.emptyTitle`)}
      emptyMessage={t(`queue.${status}.emptyMessage`)}
    />
  );
}
