import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../domain/journal/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAction } from '../useAction';
import { useEntryWrites } from './useEntryWrites';

/** Deletes an entry, leaves the screen and offers to undo. */
export function useDeleteBrewEntry() {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const { writeEntry, deleteEntry } = useEntryWrites();
  const [deletedEntry, setDeletedEntry] = useState<BrewEntry>();
  const restoreAction = useAction(writeEntry);

  const deleteAction = useAction(async (entry: BrewEntry) => {
    setDeletedEntry(entry);
    await deleteEntry(entry);
    navigation.goBack();
    showSnackbar({
      message: t('detail.deleted'),
      action: {
        label: t('common:undo'),
        onPress: () => restoreAction.run(entry),
      },
    });
  });

  return {
    deleteAction,
    /** Stays on the screen during the closing transition. */
    deletedEntry,
  };
}
