import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrewEntryForm } from '../../components/journal/editor/BrewEntryForm';
import { MissingEntryState } from '../../components/journal/MissingEntryState';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useJournal } from '../../hooks/journal/useJournal';
import { useRetainedEntry } from '../../hooks/journal/useRetainedEntry';
import type { ScreenProps } from '../../navigation/types';

export function BrewEntryEditorScreen({
  route,
}: ScreenProps<'BrewEntryEditor'>) {
  const { entryId, prefill, localDate, addedBeanId } = route.params ?? {};
  const { t } = useTranslation('journal');
  const journal = useJournal();
  const entry = useRetainedEntry(journal.entries, entryId);
  // A new entry starts from the last brew. Set once: a guest's sign-in reloads the journal, which must not unmount the form.
  const [isReady, setIsReady] = useState(!journal.isReadingStorage);
  if (!isReady && !journal.isReadingStorage) {
    setIsReady(true);
  }

  if (entryId && !entry) {
    return <MissingEntryState journal={journal} />;
  }
  if (!entry && !isReady) {
    return (
      <Screen
        header={<ScreenHeader title={t('logBrew')} navigationIcon="close" />}
      >
        <DetailSkeleton />
      </Screen>
    );
  }
  return (
    <BrewEntryForm
      key={entryId}
      entries={journal.entries}
      entry={entry}
      prefill={prefill}
      localDate={localDate}
      addedBeanId={addedBeanId}
    />
  );
}
