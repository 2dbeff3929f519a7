import { useTranslation } from 'react-i18next';
import { JournalStateView } from '../../components/journal/JournalStateView';
import { BrewCalendarContent } from '../../components/journal/streak/BrewCalendarContent';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useJournal } from '../../hooks/journal/useJournal';
import type { ScreenProps } from '../../navigation/types';

export function BrewCalendarScreen({ route }: ScreenProps<'BrewCalendar'>) {
  const { t } = useTranslation('journal');
  const { entries, resource } = useJournal();
  const pullToRefresh = usePullToRefresh(resource);
  return (
    <Screen
      header={<ScreenHeader title={t('calendar.title')} />}
      {...pullToRefresh}
    >
      <JournalStateView resource={resource} skeleton={<DetailSkeleton />}>
        <OfflineBanner />
        <BrewCalendarContent
          entries={entries}
          initialDate={route.params?.localDate}
        />
      </JournalStateView>
    </Screen>
  );
}
