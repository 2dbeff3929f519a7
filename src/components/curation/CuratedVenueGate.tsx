import type { ReactNode } from 'react';
import type { Venue } from '../../../domain/venues/types';
import { VenueGate, type GateAppearance } from '../business/VenueGate';
import { CuratorGate } from './CuratorGate';

interface CuratedVenueGateProps extends GateAppearance {
  venueId: string;
  /** Renders a whole screen. */
  children: (venue: Venue) => ReactNode;
}

export function CuratedVenueGate({
  venueId,
  children,
  ...appearance
}: CuratedVenueGateProps) {
  return (
    <CuratorGate {...appearance}>
      <VenueGate {...appearance} venueId={venueId} access="curator">
        {children}
      </VenueGate>
    </CuratorGate>
  );
}
