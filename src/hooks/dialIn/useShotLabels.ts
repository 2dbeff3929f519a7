import { useTranslation } from 'react-i18next';
import { computeBrewRatio } from '../../../domain/brewing/brewRatio';
import {
  suggestDialIn,
  TARGET_RATIO,
  TARGET_TIME_RANGE_S,
} from '../../../domain/dialIn/suggestDialIn';
import type { Shot } from '../../../domain/dialIn/types';
import { useFormatters } from '../i18n/useFormatters';

export function useShotLabels() {
  const { t } = useTranslation('dialIn');
  const { formatGrams, formatRatio } = useFormatters();

  function formatAmounts({ doseG, yieldG, timeS }: Shot): string {
    return t('amounts', {
      dose: formatGrams(doseG),
      yield: formatGrams(yieldG),
      time: t('seconds', { value: timeS }),
    });
  }

  function describeSuggestion(shot: Shot) {
    const { action, reason, targetYieldG } = suggestDialIn(shot);
    return {
      action,
      title: t(`actions.${action}`, { targetYield: formatGrams(targetYieldG) }),
      explanation: t(`reasons.${reason}`, {
        ...TARGET_TIME_RANGE_S,
        ratio: formatRatio(computeBrewRatio(shot)),
        targetRatio: formatRatio(TARGET_RATIO),
        time: t('seconds', { value: shot.timeS }),
      }),
    };
  }

  return { formatAmounts, describeSuggestion };
}
