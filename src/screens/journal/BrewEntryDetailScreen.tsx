import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { findPreviousBrew } from '../../../domain/journal/entryChanges';
import { BrewBeanSection } from '../../components/journal/detail/BrewBeanSection';
import { BrewChangesCard } from '../../components/journal/detail/BrewChangesCard';
import { BrewSetupList } from '../../components/journal/detail/BrewSetupList';
import { BrewSummaryCard } from '../../components/journal/detail/BrewSummaryCard';
import { MissingEntryState } from '../../components/journal/MissingEntryState';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { PendingMark } from '../../components/ui/PendingMark';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useBrewLabels } from '../../hooks/journal/useBrewLabels';
import { useDeleteBrewEntry } from '../../hooks/journal/useDeleteBrewEntry';
import { useJournal } from '../../hooks/journal/useJournal';
import { useJournalNavigation } from '../../hooks/journal/useJournalNavigation';
import { useRetainedEntry } from '../../hooks/journal/useRetainedEntry';
import type { ScreenProps } from '../../navigation/types';

export function BrewEntryDetailScreen({
  route,
}: ScreenProps<'BrewEntryDetail'>) {
  const { entryId } = route.params;
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const { formatLocalDate } = useFormatters();
  const { formatBrewTime } = useBrewLabels();
  const { repeatBrew } = useJournalNavigation();
  const journal = useJournal();
  const deleteAction = useDeleteBrewEntry();
  const entry = useRetainedEntry(journal.entries, entryId);
  if (!entry) {
    return <MissingEntryState journal={journal} />;
  }
  const { beanId, method, notes } = entry;
  const previousEntry = findPreviousBrew(journal.entries, entry);

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => navigation.navigate('BrewEntryEditor', { entryId })}
      />
      <IconButton
        icon={Trash2}
        label={t('common:delete')}
        isBusy={deleteAction.isRunning}
        onPress={() => deleteAction.run(entry)}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatLocalDate(entry.localDate, { weekday: 'short' })}
          subtitle={formatBrewTime(entry)}
          actions={actions}
        />
      }
      footer={
        <Button
          label={t('brewAgain')}
          icon={Repeat}
          onPress={() => repeatBrew(entry)}
        />
      }
    >
      <OfflineBanner />
      <BrewSummaryCard entry={entry} />
      {entry.isPending && <PendingMark />}
      {notes !== '' && (
        <Card gap="xs">
          <AppText variant="overline">{t('fields.notes')}</AppText>
          <AppText variant="bodyLarge" selectable>
            {notes}
          </AppText>
        </Card>
      )}
      {previousEntry && (
        <BrewChangesCard entry={entry} previousEntry={previousEntry} />
      )}
      <BrewSetupList entry={entry} />
      {beanId !== null && <BrewBeanSection beanId={beanId} />}
      <Button
        label={t('insights.title')}
        icon={Sparkles}
        variant="tonal"
        tone="tertiary"
        onPress={() => navigation.navigate('BrewInsights', { beanId, method })}
      />
    </Screen>
  );
}
