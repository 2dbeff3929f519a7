import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../../domain/events/types';
import type { Venue } from '../../../../domain/venues/types';
import { useVenueEvents } from '../../../hooks/events/useVenueEvents';
import { EventCard } from '../../events/EventCard';
import { ManagedList } from '../ManagedList';

interface ManagedEventListProps {
  /** Null lists the festivals that have no venue. */
  venue: Venue | null;
  title: string;
  addLabel: string;
  /** Receives no event for a new one. */
  onEdit: (event?: CoffeeEvent) => void;
}

export function ManagedEventList({
  venue,
  title,
  addLabel,
  onEdit,
}: ManagedEventListProps) {
  const { t } = useTranslation(['business', 'events']);

  return (
    <ManagedList
      title={title}
      subtitle={venue?.name}
      resource={useVenueEvents(venue?.id ?? null)}
      addAction={{ label: addLabel, onPress: onEdit }}
      renderItem={event => (
        <EventCard event={event} onPress={() => onEdit(event)} />
      )}
      emptyTitle={t('events:empty.title')}
      intro={{ illustration: 'events', message: t('events.emptyMessage') }}
    />
  );
}
