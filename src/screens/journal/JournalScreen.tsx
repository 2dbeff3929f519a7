import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { JournalStateView } from '../../components/journal/JournalStateView';
import { JournalList } from '../../components/journal/list/JournalList';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useJournal } from '../../hooks/journal/useJournal';
import { useJournalExport } from '../../hooks/journal/useJournalExport';
import { useJournalNavigation } from '../../hooks/journal/useJournalNavigation';
import type { ScreenProps } from '../../navigation/types';

export function JournalScreen({ route }: ScreenProps<'Journal'>) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { startBrew } = useJournalNavigation();
  const journal = useJournal();
  const exportAction = useJournalExport(journal);
  const hasEntries = Boolean(journal.partialResource.data?.length);

  const actions = (
    <>
      <IconButton
        icon={CalendarDays}
        label={t('calendar.title')}
        onPress={() => navigation.navigate('BrewCalendar')}
      />
      <IconButton
        icon={Share}
        label={t('export.action')}
        isBusy={exportAction.isRunning}
        onPress={exportAction.run}
      />
    </>
  );

  return (
    <Screen
      layout={hasEntries ? 'list' : 'scroll'}
      header={
        <ScreenHeader title={t('title')} actions={hasEntries && actions} />
      }
      footer={
        hasEntries && (
          <Button label={t('logBrew')} icon={Plus} onPress={startBrew} />
        )
      }
    >
      <JournalStateView
        resource={journal.partialResource}
        skeleton={<ListSkeleton rowCount={7} />}
      >
        <JournalList journal={journal} initialFilters={route.params} />
      </JournalStateView>
    </Screen>
  );
}
