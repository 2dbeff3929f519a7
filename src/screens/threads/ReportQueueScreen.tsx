import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportQueueTab } from '../../../domain/threads/reportTypes';
import { CuratorGate } from '../../components/curation/CuratorGate';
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

  return (
    <CuratorGate title={t('queue.title')}>
      <Screen
        layout="list"
        gap="sm"
        header={<ScreenHeader title={t('queue.title')} />}
      >
        <Stack hasGutter>
          <SegmentedControl
            options={TABS.map(value => ({
              value,
              label: t(`queue.${value}.tab`),
            }))}
            value={tab}
            accessibilityLabel={t('queue.title')}
            onChange={setTab}
          />
        </Stack>
        <ResourceList
          key={tab}
          resource={cases}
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
    </CuratorGate>
  );
}
