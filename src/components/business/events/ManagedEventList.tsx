import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../../domain/events/types';
import type { Venue } from '../../../../domain/venues/types';
import { useVenueEvents } from '../../../hooks/events/useVenueEvents';
import { EmptyState } from '../../ui/EmptyState';
import { ManagedList } from '../ManagedList';
import { ManagedEventCard } from './ManagedEventCard';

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
  const resource = useVenueEvents(venue?.id ?? null);
  const nextEvent = resource.data?.find(event => event.status === 'scheduled');

  return (
    <ManagedList
      title={title}
      subtitle={venue?.name}
      resource={resource}
      addAction={{ label: addLabel, onPress: onEdit }}
      renderItem={event => (
        <ManagedEventCard
          event={event}
          hasBanner={event.id === nextEvent?.id}
          onEdit={() => onEdit(event)}
        />
      )}
      emptyState={
        <EmptyState
          illustration="events"
          title={t('events:empty.title')}
          message={t('events.emptyMessage')}
        />
      }
    />
  );
}
