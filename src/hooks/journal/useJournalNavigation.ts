import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { getBrewSetup } from '../../../domain/journal/brewSetup';
import type { BrewEntry, BrewSetup } from '../../../domain/journal/types';

export function useJournalNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      startBrew: () => navigation.navigate('BrewEntryEditor'),
      repeatBrew: (setup: BrewSetup) =>
        navigation.navigate('BrewEntryEditor', {
          prefill: getBrewSetup(setup),
        }),
      openEntry: (entry: BrewEntry) =>
        navigation.navigate('BrewEntryDetail', { entryId: entry.id }),
    }),
    [navigation],
  );
}
