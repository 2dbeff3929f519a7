import type { SeedContext } from './seedContext';
import { listSeedBarItems } from './venues/listSeedBarItems';
import { SEED_VENUES } from './venues/seedVenueList';

export async function seedBarItems({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  await writeDocuments(
    'barItems',
    SEED_VENUES.flatMap(venue => listSeedBarItems(venue, now)),
  );
}
