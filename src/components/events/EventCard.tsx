import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CoffeeEvent } from '../../../domain/events/types';
import { useEventScheduleText } from '../../hooks/events/useEventScheduleText';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { EventDateTile } from './EventDateTile';
import { EventPhaseTag } from './EventPhaseTag';

export interface EventCardProps {
  event: CoffeeEvent;
  onPress: () => void;
  /** Keeps the title and the location on one line each, for a card whose height is limited. */
  isTruncated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EventCard({
  event,
  onPress,
  isTruncated,
  style,
}: EventCardProps) {
  const { t } = useTranslation('events');
  const { formatCity } = useFormatters();
  const { summary } = useEventScheduleText(event);
  const distanceText = useDistanceText(event);
  const numberOfLines = isTruncated ? 1 : undefined;

  return (
    <Card padding="md" onPress={onPress} style={style}>
      <Row gap="md">
        <EventDateTile event={event} size={60} />
        <Stack gap="xxs" isExpanded>
          <Row isWrapping>
            <AppText variant="overline">{t(`kinds.${event.kind}`)}</AppText>
            <EventPhaseTag event={event} />
          </Row>
          <AppText variant="titleMedium" numberOfLines={numberOfLines}>
            {event.title}
          </AppText>
          <AppText>{summary}</AppText>
          <AppText variant="bodySmall" isMuted numberOfLines={numberOfLines}>
            {joinDetails(distanceText, event.locationName, formatCity(event))}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}
