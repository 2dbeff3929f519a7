import { BrewEntryForm } from '../../components/journal/editor/BrewEntryForm';
import { MissingEntryState } from '../../components/journal/MissingEntryState';
import { useJournal } from '../../hooks/journal/useJournal';
import { useRetainedEntry } from '../../hooks/journal/useRetainedEntry';
import type { ScreenProps } from '../../navigation/types';

export function BrewEntryEditorScreen({
  route,
}: ScreenProps<'BrewEntryEditor'>) {
  const { entryId, prefill, localDate, addedBeanId } = route.params ?? {};
  const journal = useJournal();
  const entry = useRetainedEntry(journal.entries, entryId);
  if (entryId && !entry) {
    return <MissingEntryState journal={journal} />;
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
