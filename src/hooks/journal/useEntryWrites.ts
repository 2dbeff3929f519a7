import type { BrewEntry } from '../../../domain/journal/types';
import { useAppDispatch } from '../../store/hooks';
import {
  enqueueEntryDeletion,
  enqueueEntrySave,
} from '../../store/journal/brewEntries';
import { joinDetails } from '../../utils/joinDetails';
import { useBrewLabels } from './useBrewLabels';

/** Both functions resolve once the change is stored on the phone. */
export function useEntryWrites() {
  const dispatch = useAppDispatch();
  const { getBeanLabel, describeSetup } = useBrewLabels();
  const getTitle = (entry: BrewEntry) =>
    joinDetails(getBeanLabel(entry), describeSetup(entry));
  return {
    writeEntry: (entry: BrewEntry) =>
      dispatch(enqueueEntrySave(entry, getTitle(entry))),
    deleteEntry: (entry: BrewEntry) =>
      dispatch(enqueueEntryDeletion(entry, getTitle(entry))),
  };
}
