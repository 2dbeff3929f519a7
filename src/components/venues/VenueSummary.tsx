import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VENUE_ATTRIBUTES, type Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StarRating } from '../ui/StarRating';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';
import { OpeningStateText } from './OpeningStateText';
import { VENUE_ATTRIBUTE_ICONS } from './venueIcons';
import { WeeklyHours } from './WeeklyHours';

const MAX_LARGE_NAME_LENGTH = 24;
const ROW_HEIGHT = 32;
const ROW_HIT_SLOP = (MIN_TOUCH_SIZE - ROW_HEIGHT) / 2;

export function VenueSummary({ venue }: { venue: Venue }) {
  const { t } = useTranslation('venues');
  const { formatRating, formatCity } = useFormatters();
  const distanceText = useDistanceText(venue);
  const [isWeekVisible, setIsWeekVisible] = useState(false);
  const isCompact = useIsCompactWidth();
  const hasRatings = venue.ratingCount > 0;
  const hasHours = venue.openingHours.length > 0;

  return (
    <Stack gap="sm">
      <Stack gap="xxs">
        <Row>
          <AppText
            variant={
              isCompact || venue.name.length > MAX_LARGE_NAME_LENGTH
                ? 'headlineSmall'
                : 'headlineLarge'
            }
            role="heading"
          >
            {venue.name}
          </AppText>
          {venue.status === 'vetted' && (
            <View accessible role="img" aria-label={t('vetted')}>
              <Icon icon={BadgeCheck} size={24} color="tertiary" />
            </View>
          )}
        </Row>
        <Row isWrapping>
          {hasRatings && <StarRating rating={venue.ratingAvg} />}
          {hasRatings && (
            <AppText variant="labelLarge">
              {formatRating(venue.ratingAvg)}
            </AppText>
          )}
          <AppText isMuted>
            {joinDetails(
              hasRatings
                ? t('ratingCount', { count: venue.ratingCount })
                : t('noRatings'),
              t(`kinds.${venue.kind}`),
            )}
          </AppText>
        </Row>
      </Stack>
      <Stack gap="none">
        {venue.status !== 'closed' && (
          <Touchable
            aria-expanded={isWeekVisible}
            disabled={!hasHours}
            hitSlop={ROW_HIT_SLOP}
            onPress={() => setIsWeekVisible(!isWeekVisible)}
          >
            <Row style={styles.row}>
              <Icon icon={Clock} size={20} />
              <OpeningStateText venue={venue} />
              {hasHours && (
                <Icon
                  icon={isWeekVisible ? ChevronUp : ChevronDown}
                  size={18}
                />
              )}
            </Row>
          </Touchable>
        )}
        {isWeekVisible && (
          <View style={styles.week}>
            <WeeklyHours venue={venue} />
          </View>
        )}
        <Row style={styles.row}>
          <Icon icon={MapPin} size={20} />
          <AppText selectable>
            {joinDetails(venue.address, formatCity(venue))}
          </AppText>
          {!!distanceText && (
            <AppText isMuted style={styles.distance}>
              {distanceText}
            </AppText>
          )}
        </Row>
      </Stack>
      <Row isWrapping>
        {VENUE_ATTRIBUTES.filter(attribute => venue.attributes[attribute]).map(
          attribute => (
            <Tag
              key={attribute}
              icon={VENUE_ATTRIBUTE_ICONS[attribute]}
              label={t(`attributes.${attribute}`)}
            />
          ),
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT },
  distance: { flexShrink: 0 },
  week: { paddingVertical: SPACING.sm },
});
