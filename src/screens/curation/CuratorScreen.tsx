import { useTranslation } from 'react-i18next';
import { DashboardSkeleton } from '../../components/business/DashboardSkeleton';
import { CuratorGate } from '../../components/curation/CuratorGate';
import { CuratorMenu } from '../../components/curation/CuratorMenu';
import { QueueOverview } from '../../components/curation/QueueOverview';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useQueueSummary } from '../../hooks/curation/useCuratorQueues';

export function CuratorScreen() {
  const { t } = useTranslation('curation');
  const resource = useQueueSummary();
  const skeleton = <DashboardSkeleton heroHeight={136} />;

  return (
    <CuratorGate skeleton={skeleton}>
      <Screen header={<ScreenHeader title={t('title')} />}>
        <OfflineBanner />
        <ResourceView resource={resource} isCompact skeleton={skeleton}>
          {summary => <QueueOverview summary={summary} />}
        </ResourceView>
        <CuratorMenu />
      </Screen>
    </CuratorGate>
  );
}
