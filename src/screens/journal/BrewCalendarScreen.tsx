import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { JournalStateView } from '../../components/journal/JournalStateView';
import { BrewCalendarContent } from '../../components/journal/streak/BrewCalendarContent';
import { CalendarSkeleton } from '../../components/journal/streak/CalendarSkeleton';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useBrewCalendar } from '../../hooks/journal/useBrewCalendar';
import { useJournal } from '../../hooks/journal/useJournal';
import type { ScreenProps } from '../../navigation/types';

export function BrewCalendarScreen({ route }: ScreenProps<'BrewCalendar'>) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { entries, resource } = useJournal();
  const pullToRefresh = usePullToRefresh(resource);
  const calendar = useBrewCalendar(entries, route.params?.localDate);
  const hasEntries = Boolean(resource.data?.length);

  function logBrewForDay(): void {
    const { selectedDate, streak } = calendar;
    navigation.navigate('BrewEntryEditor', {
      localDate: selectedDate < streak.today ? selectedDate : undefined,
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('calendar.title')} />}
      footer={
        hasEntries && (
          <Button
            label={t('calendar.logForDay')}
            icon={Plus}
            onPress={logBrewForDay}
          />
        )
      }
      {...pullToRefresh}
    >
      <JournalStateView resource={resource} skeleton={<CalendarSkeleton />}>
        <ReadErrorBanner resource={resource} />
        <BrewCalendarContent calendar={calendar} />
      </JournalStateView>
    </Screen>
  );
}
