import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { CoffeeEvent } from '../../../domain/events/types';
import { useEventScheduleText } from '../../hooks/events/useEventScheduleText';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { SPACING } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { MediaBlock } from '../ui/MediaBlock';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { EventCardArtwork } from './EventCardArtwork';
import { EventDateTile } from './EventDateTile';
import { EventPhaseTag } from './EventPhaseTag';

export interface EventCardProps {
  event: CoffeeEvent;
  onPress: () => void;
  /** Limits the title and the location, for a card whose height is limited. */
  maxLineCount?: number;
  /** Adds the artwork of the event's kind. The card must be as wide as the screen's content. */
  isFeatured?: boolean;
  isInterested?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EventCard({
  event,
  onPress,
  maxLineCount,
  isFeatured,
  isInterested,
  style,
}: EventCardProps) {
  const { t } = useTranslation('events');
  const { formatCity } = useFormatters();
  const { summary } = useEventScheduleText(event);
  const distanceText = useDistanceText(event);

  return (
    <Card
      padding="none"
      gap="none"
      onPress={onPress}
      style={[isFeatured && styles.featured, style]}
    >
      {isFeatured && <EventCardArtwork kind={event.kind} />}
      <Stack style={styles.content}>
        <MediaBlock
          leading={<EventDateTile event={event} size={60} />}
          heading={
            <>
              <Row isWrapping style={styles.labels}>
                <AppText variant="overline">{t(`kinds.${event.kind}`)}</AppText>
                <EventPhaseTag event={event} />
                {isInterested && (
                  <Tag tone="secondary" icon={Star} label={t('interested')} />
                )}
              </Row>
              <AppText
                variant={isFeatured ? 'titleLarge' : 'titleMedium'}
                numberOfLines={maxLineCount}
              >
                {event.title}
              </AppText>
            </>
          }
        >
          <Stack gap="xxs">
            <AppText>{summary}</AppText>
            <AppText variant="bodySmall" isMuted numberOfLines={maxLineCount}>
              {joinDetails(distanceText, event.locationName, formatCity(event))}
            </AppText>
          </Stack>
        </MediaBlock>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  featured: { overflow: 'hidden' },
  content: { padding: SPACING.md },
  labels: { rowGap: SPACING.xxs },
});
