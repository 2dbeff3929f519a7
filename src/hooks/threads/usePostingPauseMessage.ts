import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { RATE_LIMIT_PAUSE_MS } from '../../../domain/threads/postingLimits';
import { useFormatters } from '../i18n/useFormatters';
import { useNow } from '../time/useNow';
import { usePostingPause } from './usePostingPause';

/** Says for how long the user cannot post. Returns undefined when they can. */
export function usePostingPauseMessage(isOwner: boolean): string | undefined {
  const { t } = useTranslation('threads');
  const { formatDate } = useFormatters();
  const now = useNow();
  const pause = usePostingPause();

  if (!pause || pause.endsAt <= now) {
    return undefined;
  }
  if (pause.cause === 'curator') {
    return t('composer.pausedByCurator', { date: formatDate(pause.endsAt) });
  }
  // `now` lags by up to one tick.
  const remainingMs = Math.min(pause.endsAt - now, RATE_LIMIT_PAUSE_MS);
  return isOwner
    ? undefined
    : t('composer.paused', {
        count: Math.ceil(remainingMs / millisecondsInMinute),
      });
}
