import { round } from 'es-toolkit';
import BeanIcon from 'lucide-react-native/icons/bean';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { findBestBarScore } from '../../../domain/map/venueOrder';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { useBeanScores } from '../../hooks/matching/useBeanScores';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StarShape } from '../ui/StarShape';
import { Tag } from '../ui/Tag';
import { OpeningStateText } from './OpeningStateText';
import { VenueThumbnail } from './VenueThumbnail';

const THUMBNAIL_WIDTH_RATIO = 0.27;
const MAX_THUMBNAIL_SIZE = 108;
const GOOD_MATCH_SCORE = 75;

interface VenueCardProps {
  venue: Venue;
  onPress: () => void;
  /** Keeps each text on one line, for a card whose height is limited. */
  isTruncated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VenueCard({
  venue,
  onPress,
  isTruncated,
  style,
}: VenueCardProps) {
  const { t } = useTranslation(['venues', 'common']);
  const { width } = useSafeAreaFrame();
  const { formatRating } = useFormatters();
  const distanceText = useDistanceText(venue);
  const score = findBestBarScore(venue, useBeanScores());
  const numberOfLines = isTruncated ? 1 : undefined;

  return (
    <Card padding="md" onPress={onPress} style={style}>
      <Row gap="md">
        <VenueThumbnail
          venue={venue}
          size={Math.min(
            MAX_THUMBNAIL_SIZE,
            Math.round(width * THUMBNAIL_WIDTH_RATIO),
          )}
        />
        <Stack gap="xs" isExpanded>
          <AppText variant="titleLarge" numberOfLines={numberOfLines}>
            {venue.name}
          </AppText>
          <Row gap="xs">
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
            <AppText isMuted numberOfLines={numberOfLines}>
              {joinDetails(t(`kinds.${venue.kind}`), distanceText)}
            </AppText>
          </Row>
          <OpeningStateText venue={venue} numberOfLines={numberOfLines} />
          {score !== undefined && (
            <Tag
              icon={BeanIcon}
              tone={score >= GOOD_MATCH_SCORE ? 'tertiary' : 'neutral'}
              label={t('bestMatch', { score })}
            />
          )}
        </Stack>
      </Row>
    </Card>
  );
}
