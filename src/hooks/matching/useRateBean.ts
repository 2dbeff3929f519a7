import { useTranslation } from 'react-i18next';
import type { AnyBean } from '../../../domain/beans/types';
import { BEAN_RATINGS } from '../../store/matching/collections';
import { useLatestCallback } from '../useLatestCallback';
import { useWriteUserBeanDocument } from './useWriteUserBeanDocument';

/** Returns a function that queues a rating from 1 to 5, or its removal for a null `score`. */
export function useRateBean() {
  const { t } = useTranslation('matching');
  const writeRating = useWriteUserBeanDocument(BEAN_RATINGS.name);

  return useLatestCallback(
    (bean: Pick<AnyBean, 'id' | 'name'>, score: number | null) =>
      writeRating({
        beanId: bean.id,
        fields: score === null ? null : { score },
        title: t('rating.label', { beanName: bean.name }),
      }),
  );
}
