import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportQueueTab } from '../../../domain/threads/reportTypes';
import { ResourceList } from '../../components/shell/ResourceList';
import { ModerationCaseCard } from '../../components/threads/ModerationCaseCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Stack } from '../../components/ui/Stack';
import { useModerationCases } from '../../hooks/threads/useModerationCases';

const TABS: ReportQueueTab[] = ['open', 'hidden'];

export function ReportQueueScreen() {
  const { t } = useTranslation('threads');
  const [tab, setTab] = useState<ReportQueueTab>('open');
  const cases = useModerationCases(tab);
  const header = <ScreenHeader title={t('queue.title')} />;

  if (cases.data === null) {
    return (
      <Screen header={header}>
        <EmptyState illustration="account" title={t('queue.curatorsOnly')} />
      </Screen>
    );
  }
  return (
    <Screen layout="list" gap="xs" header={header}>
      <Stack hasGutter>
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`queue.${value}.tab`),
          }))}
          value={tab}
          onChange={setTab}
        />
      </Stack>
      <ResourceList
        key={tab}
        resource={{ ...cases, data: cases.data }}
        getKey={({ id }) => id}
        renderItem={moderationCase => (
          <ModerationCaseCard moderationCase={moderationCase} />
        )}
        emptyState={
          <EmptyState
            illustration="allDone"
            title={t(`queue.${tab}.emptyTitle`)}
            message={t(`queue.${tab}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
