import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '../../../domain/events/types';
import { useEvent } from '../../hooks/events/useEvent';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';
import { EventCard, type EventCardProps } from './EventCard';

interface EventListItemProps extends Omit<EventCardProps, 'event' | 'onPress'> {
  summary: EventSummary;
}

/** Reads the event's document when it is rendered, so a long list reads only its visible rows. */
export function EventListItem({ summary, ...cardProps }: EventListItemProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { data: event, errorReason } = useEvent(summary.id);
  const openEvent = () => navigation.navigate('Event', { eventId: summary.id });

  if (event !== undefined) {
    return (
      event && <EventCard {...cardProps} event={event} onPress={openEvent} />
    );
  }
  return (
    <Card padding="md" style={cardProps.style} onPress={openEvent}>
      <Row gap="md">
        <Skeleton width={60} height={80} radius="medium" />
        <Stack gap="sm" isExpanded>
          <AppText variant="overline">{t(`kinds.${summary.kind}`)}</AppText>
          {errorReason ? (
            <AppText isMuted>{getErrorMessage(errorReason)}</AppText>
          ) : (
            <SkeletonGroup>
              <Skeleton width="70%" height={18} />
            </SkeletonGroup>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
