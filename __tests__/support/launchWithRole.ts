import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { Venue } from '../../domain/venues/types';
import { launchApp } from './launchApp';
import { createOwnedVenue } from './threadFactories';
import { createUser } from './users';

/** Opens `business/{venueId}/{page}` as the owner of a new venue. */
export async function launchAsOwner(
  page: string,
  arrangeVenue: (venue: Venue) => Promise<unknown> = async () => {},
) {
  const { owner, venue } = await createOwnedVenue();
  await arrangeVenue(venue);
  return {
    venue,
    ...(await launchApp({ user: owner, path: `business/${venue.id}/${page}` })),
  };
}

export async function launchAsCurator(path: string, device?: FakeServices) {
  const user = await createUser({ role: 'curator' });
  return launchApp({ user, path, device });
}
