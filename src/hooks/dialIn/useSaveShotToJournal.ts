import { useTranslation } from 'react-i18next';
import type { DialInAttempt } from '../../../domain/dialIn/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useSession } from '../auth/useSession';
import { useSaveBrewEntry } from '../journal/useSaveBrewEntry';
import { useAction, type Action } from '../useAction';
import { useAttemptWrites } from './useAttemptWrites';
import { useDialInBean } from './useDialInBean';

/** The confirmation names this rating; the user can change it in the journal. */
const BALANCED_SHOT_RATING = 4;

export function useSaveShotToJournal(attempt: DialInAttempt): Action<[]> {
  const { t } = useTranslation('dialIn');
  const { user } = useSession();
  const { bean } = useDialInBean();
  const { showSnackbar } = useSnackbar();
  const { saveAttempt } = useAttemptWrites();
  const saveBrewEntry = useSaveBrewEntry();

  return useAction(async () => {
    const { beanId, doseG, yieldG, timeS, grindSetting, createdAt } = attempt;
    const entry = await saveBrewEntry({
      beanId,
      beanName: bean?.name ?? null,
      recipeId: null,
      recipeTitle: null,
      method: 'espresso',
      grinder: user?.grinder ?? null,
      grindSetting,
      doseG,
      yieldG,
      timeS,
      waterTemperatureC: null,
      rating: BALANCED_SHOT_RATING,
      notes: '',
      brewedAt: createdAt,
    });
    await saveAttempt({ ...attempt, brewEntryId: entry.id });
    showSnackbar({ message: t('savedToJournal') });
  });
}
