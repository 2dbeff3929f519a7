import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';

/** Returns a function that shows `message` in a snackbar with an Undo button. */
export function useOfferUndo(): (message: string, onUndo: () => void) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  return (message, onUndo) =>
    showSnackbar({ message, action: { label: t('undo'), onPress: onUndo } });
}
