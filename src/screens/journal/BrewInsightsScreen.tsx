import { useTranslation } from 'react-i18next';
import { InsightsSkeleton } from '../../components/journal/insights/InsightsSkeleton';
import { JournalOverviewSection } from '../../components/journal/insights/JournalOverviewSection';
import { SubjectInsights } from '../../components/journal/insights/SubjectInsights';
import { JournalStateView } from '../../components/journal/JournalStateView';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useJournal } from '../../hooks/journal/useJournal';
import type { ScreenProps } from '../../navigation/types';

export function BrewInsightsScreen({ route }: ScreenProps<'BrewInsights'>) {
  const { t } = useTranslation('journal');
  const { entries, resource } = useJournal();
  const pullToRefresh = usePullToRefresh(resource);
  return (
    <Screen
      header={<ScreenHeader title={t('insights.title')} />}
      {...pullToRefresh}
    >
      <JournalStateView
        resource={resource}
        skeleton={<InsightsSkeleton />}
        subject="insights"
      >
        <ReadErrorBanner resource={resource} />
        <SubjectInsights entries={entries} initialSubject={route.params} />
        <JournalOverviewSection entries={entries} />
      </JournalStateView>
    </Screen>
  );
}
