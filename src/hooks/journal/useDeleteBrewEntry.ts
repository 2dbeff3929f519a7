import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../domain/journal/types';
import { useAction } from '../useAction';
import { useOfferUndo } from '../useOfferUndo';
import { useEntryWrites } from './useEntryWrites';

/** Deletes an entry, leaves the screen and offers to undo. */
export function useDeleteBrewEntry() {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const offerUndo = useOfferUndo();
  const { writeEntry, deleteEntry } = useEntryWrites();
  const restoreAction = useAction(writeEntry);

  return useAction(async (entry: BrewEntry) => {
    await deleteEntry(entry);
    navigation.goBack();
    offerUndo(t('detail.deleted'), () => restoreAction.run(entry));
  });
}
