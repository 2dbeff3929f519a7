import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../domain/events/types';
import type { Resource } from '../../hooks/data/resource';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { EventCard } from './EventCard';

/** Most venues have no event, so the section appears only with a scheduled event or a failed read. */
export function VenueEventsSection({
  resource,
}: {
  resource: Resource<CoffeeEvent[]>;
}) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { data: events, errorReason } = resource;
  const scheduledEvents =
    events?.filter(event => event.status === 'scheduled') ?? [];
  // The venue screen has its own offline banner.
  const hasFailed =
    !events && errorReason !== undefined && errorReason !== 'offline';

  if (scheduledEvents.length === 0 && !hasFailed) {
    return null;
  }
  return (
    <Stack>
      <SectionHeader title={t('title')} />
      {hasFailed && <ReadErrorBanner resource={resource} />}
      {scheduledEvents.map(event => (
        <EventCard
          key={event.id}
          event={event}
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
        />
      ))}
    </Stack>
  );
}
