import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../domain/journal/types';
import { EduTile } from '../../components/glossary/EduTile';
import { BrewingStats } from '../../components/journal/tab/BrewingStats';
import { BrewTiles } from '../../components/journal/tab/BrewTiles';
import { StreakSection } from '../../components/journal/tab/StreakSection';
import { ActiveBrewCard } from '../../components/recipes/ActiveBrewCard';
import { BrewTabRecipesSection } from '../../components/recipes/BrewTabRecipesSection';
import { TabHeader } from '../../components/shell/TabHeader';
import { Screen } from '../../components/ui/Screen';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useJournal } from '../../hooks/journal/useJournal';
import { useStreak } from '../../hooks/journal/useStreak';

const NO_ENTRIES: BrewEntry[] = [];

export function BrewScreen() {
  const { t } = useTranslation();
  const journal = useJournal();
  const entries = journal.resource.data ?? NO_ENTRIES;
  const streak = useStreak(entries);
  const pullToRefresh = usePullToRefresh(journal.resource);

  return (
    <Screen header={<TabHeader title={t('tabs.Brew')} />} {...pullToRefresh}>
      <ActiveBrewCard />
      <StreakSection journal={journal} streak={streak} />
      <BrewTiles entries={entries} />
      <BrewTabRecipesSection />
      <EduTile />
      {entries.length > 0 && (
        <BrewingStats
          entries={entries}
          longestStreakDays={streak.longestDays}
        />
      )}
    </Screen>
  );
}
