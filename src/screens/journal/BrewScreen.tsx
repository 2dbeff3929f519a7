import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EduTile } from '../../components/glossary/EduTile';
import { StreakHero } from '../../components/journal/streak/StreakHero';
import { BrewingStats } from '../../components/journal/tab/BrewingStats';
import { BrewTiles } from '../../components/journal/tab/BrewTiles';
import { BrewTabRecipesSection } from '../../components/recipes/BrewTabRecipesSection';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { TabHeader } from '../../components/shell/TabHeader';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonGroup } from '../../components/ui/SkeletonGroup';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { useJournal } from '../../hooks/journal/useJournal';
import { useStreak } from '../../hooks/journal/useStreak';

const HERO_HEIGHT = 220;

export function BrewScreen() {
  const { t } = useTranslation(['common', 'journal']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { isGuest, entries, resource } = useJournal();
  const streak = useStreak(entries);
  const pullToRefresh = usePullToRefresh(resource);
  const errorReason = resource.data ? undefined : resource.errorReason;
  const isLoading = !isGuest && !resource.data && !errorReason;

  return (
    <Screen header={<TabHeader title={t('tabs.Brew')} />} {...pullToRefresh}>
      {errorReason ? (
        <>
          <ErrorBanner
            message={getErrorMessage(errorReason)}
            onRetry={resource.refresh}
          />
          <Button
            label={t('journal:logBrew')}
            onPress={() => navigation.navigate('BrewEntryEditor')}
          />
        </>
      ) : (
        <OfflineBanner />
      )}
      {isLoading && (
        <SkeletonGroup>
          <Skeleton height={HERO_HEIGHT} radius="extraLarge" />
        </SkeletonGroup>
      )}
      {!isLoading && !errorReason && (
        <StreakHero streak={streak} latestEntry={entries[0]} />
      )}
      <BrewTiles entries={entries} />
      <BrewTabRecipesSection />
      <EduTile />
      {resource.data && entries.length > 0 && (
        <BrewingStats
          entries={entries}
          longestStreakDays={streak.longestDays}
        />
      )}
    </Screen>
  );
}
