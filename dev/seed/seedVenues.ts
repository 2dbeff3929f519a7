import { millisecondsInDay } from 'date-fns/constants';
import { summarizeBar } from '../../domain/venues/barItems';
import { buildVenue } from '../../domain/venues/buildVenue';
import type { VenueChange, VenueEdit } from '../../domain/venues/types';
import type { SeedContext } from './seedContext';
import { HOURS } from './venues/defineCityVenues';
import { listSeedBarItems } from './venues/listSeedBarItems';
import { SEED_VENUES, getSeedVenue } from './venues/seedVenueList';

const EDITS: (VenueChange &
  Pick<VenueEdit, 'venueId' | 'status' | 'rejectionReason'>)[] = [
  {
    venueId: 'vinice',
    field: 'openingHours',
    value: HOURS.closedSunday,
    status: 'pending',
    rejectionReason: null,
  },
  {
    venueId: 'slow-tram',
    field: 'attributes',
    value: { work: false, dog: true, outdoor: true },
    status: 'pending',
    rejectionReason: null,
  },
  {
    venueId: 'little-owl',
    field: 'isClosed',
    value: true,
    status: 'rejected',
    rejectionReason: 'They were only away for a week and are open again.',
  },
];

export async function seedVenues({
  firestore,
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  // A stored venue keeps the aggregates that triggers and later steps have written.
  const { docs } = await firestore.collection('venues').select().get();
  const missingVenues = SEED_VENUES.filter(
    venue => !docs.some(({ id }) => id === venue.id),
  );
  await writeDocuments(
    'venues',
    missingVenues.map(venue =>
      buildVenue({
        ...venue,
        barSummary: summarizeBar(listSeedBarItems(venue, now)),
      }),
    ),
  );
  await writeDocuments<VenueEdit>(
    'venueEdits',
    EDITS.map((edit, index) => ({
      ...edit,
      id: `${edit.venueId}-${edit.field}`,
      venueName: getSeedVenue(edit.venueId).name,
      userId: 'regular-drinker',
      createdAt: now - (1 + index * 4) * millisecondsInDay,
    })),
  );
}
