import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useVenue } from '../../hooks/venues/useVenue';
import { joinDetails } from '../../utils/joinDetails';
import { ResourceView } from '../shell/ResourceView';
import { Card } from '../ui/Card';
import { ContextLink } from '../ui/ContextLink';
import { QueueSkeleton } from '../ui/QueueSkeleton';

interface QueueCardProps {
  venueId: string;
  children: (venue: Venue) => ReactNode;
}

/** A queue item under a link to its venue. The name is the venue's own, not what the submitter sent. */
export function QueueCard({ venueId, children }: QueueCardProps) {
  const { navigate } = useNavigation();
  const { formatCity } = useFormatters();

  return (
    <ResourceView
      resource={useVenue(venueId)}
      isCompact
      skeleton={<QueueSkeleton cardCount={1} />}
    >
      {venue =>
        venue && (
          <Card>
            <ContextLink
              label={joinDetails(venue.name, formatCity(venue))}
              onPress={() => navigate('Venue', { venueId })}
            />
            {children(venue)}
          </Card>
        )
      }
    </ResourceView>
  );
}
