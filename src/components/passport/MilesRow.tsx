import { useTranslation } from 'react-i18next';
import type { MilesKind } from '../../../domain/miles/types';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useIsLargeText } from '../ui/useIsLargeText';
import { EarnedMiles } from './EarnedMiles';
import { MILES_KIND_STYLES } from './milesKindStyles';

interface MilesRowProps {
  kind: MilesKind;
  points: number;
  title: string;
  subtitle?: string;
}

/** With large text the points are the row's `value`, which `ListRow` puts below the title. */
export function MilesRow({ kind, points, title, subtitle }: MilesRowProps) {
  const { t } = useTranslation('passport');
  const isLargeText = useIsLargeText();

  return (
    <ListRow
      leading={<IconTile {...MILES_KIND_STYLES[kind]} size={40} isRound />}
      title={title}
      subtitle={subtitle}
      value={isLargeText ? t('earnedMiles', { count: points }) : undefined}
      trailing={!isLargeText && <EarnedMiles points={points} />}
    />
  );
}
