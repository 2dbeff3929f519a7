import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RankedGroup } from '../../../../domain/journal/journalOverview';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { AppText } from '../../ui/AppText';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { StarShape } from '../../ui/StarShape';
import { useIsLargeText } from '../../ui/useIsLargeText';

interface RankingListProps {
  title: string;
  groups: RankedGroup[];
  getLabel: (entry: BrewEntry) => string;
  /** Defaults to the tile of the entry's method. */
  renderArtwork?: (entry: BrewEntry) => ReactNode;
  onPress: (entry: BrewEntry) => void;
}

export function RankingList({
  title,
  groups,
  getLabel,
  renderArtwork,
  onPress,
}: RankingListProps) {
  const { t } = useTranslation('journal');
  const isLargeText = useIsLargeText();
  const { formatRating } = useFormatters();
  if (groups.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {groups.map(({ entry, brewCount, averageRating }) => (
        <ListRow
          key={entry.id}
          title={getLabel(entry)}
          subtitle={t('brewCount', { count: brewCount })}
          leading={
            !isLargeText &&
            (renderArtwork?.(entry) ?? (
              <BrewMethodTile method={entry.method} size={40} />
            ))
          }
          trailing={
            <Row gap="xs">
              <StarShape size={16} fillRatio={1} />
              <AppText variant="titleMedium">
                {formatRating(averageRating)}
              </AppText>
            </Row>
          }
          onPress={() => onPress(entry)}
        />
      ))}
    </ListGroup>
  );
}
