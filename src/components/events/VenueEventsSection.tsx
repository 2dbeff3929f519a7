import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../domain/events/types';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { EventCard } from './EventCard';

/** Renders nothing without a scheduled event. */
export function VenueEventsSection({ events }: { events: CoffeeEvent[] }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const scheduledEvents = events.filter(event => event.status === 'scheduled');
  if (scheduledEvents.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionHeader title={t('title')} />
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
