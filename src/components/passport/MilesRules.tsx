import { useTranslation } from 'react-i18next';
import {
  DAILY_CAP_BY_KIND,
  POINTS_BY_KIND,
} from '../../../domain/miles/points';
import type { MilesKind } from '../../../domain/miles/types';
import { MilesRow } from './MilesRow';

const KINDS_BY_POINTS: MilesKind[] = [
  'visit',
  'recipe',
  'rating',
  'venueEdit',
  'brew',
  'comment',
];

/** One row for each way to earn Miles. */
export function MilesRules() {
  const { t } = useTranslation('passport');

  return KINDS_BY_POINTS.map(kind => {
    const limit = DAILY_CAP_BY_KIND[kind];
    return (
      <MilesRow
        key={kind}
        kind={kind}
        points={POINTS_BY_KIND[kind]}
        title={t(`history.kinds.${kind}`)}
        subtitle={limit ? t('history.dailyCap', { limit }) : undefined}
      />
    );
  });
}
