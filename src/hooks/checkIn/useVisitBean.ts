import { uniq } from 'es-toolkit';
import { useState } from 'react';
import type { AnyBean } from '../../../domain/beans/types';
import type { Venue } from '../../../domain/venues/types';
import { useBeanCatalog } from '../beans/useBeanCatalog';
import { useRateBean } from '../matching/useRateBean';

export type VisitBean = ReturnType<typeof useVisitBean>;

/** Holds the answer to "What did you drink?". The bean's score follows `visitScore` until it is set. */
export function useVisitBean(venue: Venue, visitScore: number) {
  const { beansById } = useBeanCatalog();
  const rateBean = useRateBean();
  const [selectedBean, setSelectedBean] = useState<AnyBean | null>(null);
  const [explicitScore, setScore] = useState<number | null>(null);
  const score = explicitScore ?? visitScore;

  return {
    beans: uniq(venue.barSummary.map(item => item.beanId)).flatMap(
      beanId => beansById.get(beanId) ?? [],
    ),
    selectedBean,
    score,
    setScore,
    toggleBean(bean: AnyBean) {
      setSelectedBean(bean.id === selectedBean?.id ? null : bean);
      setScore(null);
    },
    async saveRating() {
      if (selectedBean) {
        await rateBean(selectedBean, score);
      }
    },
  };
}
