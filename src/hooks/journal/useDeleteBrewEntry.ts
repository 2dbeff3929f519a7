import { useNavigation } from '@react-navigation/native';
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
  const restoreAction = useAction(writeEntry);

  return useAction(async (entry: BrewEntry) => {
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
}
