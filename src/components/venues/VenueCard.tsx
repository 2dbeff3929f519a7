import { round } from 'es-toolkit';
import BeanIcon from 'lucide-react-native/icons/bean';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { findBestBarScore } from '../../../domain/map/venueOrder';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { useBeanScores } from '../../hooks/matching/useBeanScores';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { MediaBlock } from '../ui/MediaBlock';
import { Row } from '../ui/Row';
import { StarShape } from '../ui/StarShape';
import { Tag } from '../ui/Tag';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';
import { OpeningStateText } from './OpeningStateText';
import { VenueThumbnail } from './VenueThumbnail';

const THUMBNAIL_SIZE = 104;
const COMPACT_THUMBNAIL_SIZE = 56;
const MAX_LARGE_NAME_LENGTH = 24;
const GOOD_MATCH_SCORE = 75;

interface VenueCardProps {
  venue: Venue;
  onPress: () => void;
  /** Limits the name, for a card whose height is limited. */
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function VenueCard({
  venue,
  onPress,
  maxLineCount,
  style,
}: VenueCardProps) {
  const { t } = useTranslation(['venues', 'common']);
  const isCompactWidth = useIsCompactWidth();
  const { formatRating } = useFormatters();
  const distanceText = useDistanceText(venue);
  const score = findBestBarScore(venue, useBeanScores());

  return (
    <Card padding="md" onPress={onPress} style={style}>
      <MediaBlock
        leading={
          <VenueThumbnail
            venue={venue}
            size={isCompactWidth ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
          />
        }
        heading={
          <>
            <AppText
              variant={
                venue.name.length > MAX_LARGE_NAME_LENGTH
                  ? 'titleMedium'
                  : 'titleLarge'
              }
              numberOfLines={maxLineCount}
            >
              {venue.name}
            </AppText>
            <Row gap="xs" align="flex-start">
              {venue.ratingCount > 0 && (
                <Row gap="xs">
                  <StarShape size={15} fillRatio={1} />
                  <AppText
                    variant="labelLarge"
                    aria-label={t('common:starRating', {
                      rating: round(venue.ratingAvg, 1),
                    })}
                  >
                    {formatRating(venue.ratingAvg)}
                  </AppText>
                  <AppText isMuted>·</AppText>
                </Row>
              )}
              <AppText isMuted>
                {joinDetails(t(`kinds.${venue.kind}`), distanceText)}
              </AppText>
            </Row>
          </>
        }
      >
        <Row gap="xs" justify="space-between" isWrapping>
          <OpeningStateText venue={venue} />
          {score !== undefined && (
            <Tag
              icon={BeanIcon}
              tone={score >= GOOD_MATCH_SCORE ? 'tertiary' : 'neutral'}
              label={t('bestMatch', { score })}
            />
          )}
        </Row>
      </MediaBlock>
    </Card>
  );
}
