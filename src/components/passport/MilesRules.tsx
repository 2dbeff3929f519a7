import { useTranslation } from 'react-i18next';
import {
  DAILY_CAP_BY_KIND,
  POINTS_BY_KIND,
} from '../../../domain/miles/points';
import type { MilesKind } from '../../../domain/miles/types';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { EarnedMiles } from './EarnedMiles';
import { MILES_KIND_STYLES } from './milesKindStyles';

const KINDS_BY_POINTS: MilesKind[] = [
  'visit',
  'recipe',
  'rating',
  'venueEdit',
  'brew',
  'comment',
];

/** One `ListRow` for each way to earn Miles. */
export function MilesRules() {
  const { t } = useTranslation('passport');

  return KINDS_BY_POINTS.map(kind => {
    const limit = DAILY_CAP_BY_KIND[kind];
    return (
      <ListRow
        key={kind}
        leading={<IconTile {...MILES_KIND_STYLES[kind]} size={40} isRound />}
        title={t(`history.kinds.${kind}`)}
        subtitle={limit ? t('history.dailyCap', { limit }) : undefined}
        trailing={<EarnedMiles points={POINTS_BY_KIND[kind]} />}
      />
    );
  });
}
