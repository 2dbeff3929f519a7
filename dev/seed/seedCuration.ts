import { millisecondsInHour } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { buildClaim } from '../../domain/business/claims';
import { buildVenue } from '../../domain/venues/buildVenue';
import type { Venue, VenueChange, VenueEdit } from '../../domain/venues/types';
import { COMMUNITY_MEMBERS, type CommunityMemberId } from './communityMembers';
import type { SeedContext } from './seedContext';
import { getSeedVenue } from './venues/seedVenueList';

const SUBMISSIONS: (Pick<
  Venue,
  'id' | 'name' | 'address' | 'lat' | 'lon' | 'kind'
> & { userId: CommunityMemberId; neighborId: string })[] = [
  {
    id: 'hinterhof-kaffee',
    name: 'Hinterhof Kaffee',
    kind: 'roaster',
    address: 'Weserstraße 58, Neukölln',
    lat: 52.4842,
    lon: 13.4394,
    userId: 'lena',
    neighborId: 'kiez-roesterei',
  },
  {
    id: 'lantern-coffee',
    name: 'Lantern Coffee',
    kind: 'cafe',
    address: 'Old Town',
    ...pick(getSeedVenue('lantern-room'), ['lat', 'lon']),
    userId: 'sam',
    neighborId: 'lantern-room',
  },
  {
    id: 'miradouro-cafe',
    name: 'Miradouro',
    kind: 'cafe',
    address: 'Largo da Graça 12',
    lat: 38.7166,
    lon: -9.1307,
    userId: 'ines',
    neighborId: 'sete-colinas',
  },
];

const CLAIMS: {
  userId: CommunityMemberId;
  venueId: string;
  contact: string;
  message: string;
}[] = [
  {
    userId: 'jana',
    venueId: 'paper-crane',
    contact: 'jana@papercrane.example',
    message:
      'I opened Paper Crane with my sister. Call the café any morning and ask for me.',
  },
  {
    userId: 'tomas',
    venueId: 'lantern-room',
    contact: '+420 601 555 014',
    message:
      'I am the head barista. Ondřej asked me to keep the bar list current.',
  },
];

const { lat, lon } = getSeedVenue('second-crack');

const EDITS: (VenueChange & { venueId: string; userId: CommunityMemberId })[] =
  [
    {
      venueId: 'second-crack',
      userId: 'felix',
      field: 'position',
      value: { lat: lat + 0.0004, lon: lon + 0.0016 },
    },
    {
      venueId: 'mlynek',
      userId: 'olena',
      field: 'phone',
      value: '+420 222 555 019',
    },
    { venueId: 'depot-seven', userId: 'piotr', field: 'isClosed', value: true },
  ];

export async function seedCuration({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  const getCreatedAt = (index: number) =>
    now - (3 + 17 * index) * millisecondsInHour;

  await writeDocuments(
    'venues',
    SUBMISSIONS.map(({ neighborId, ...fields }, index) =>
      buildVenue({
        ...pick(getSeedVenue(neighborId), [
          'city',
          'citySlug',
          'timeZone',
          'openingHours',
          'brewMethods',
        ]),
        ...fields,
        status: 'submitted',
        createdAt: getCreatedAt(index),
      }),
    ),
  );
  await writeDocuments(
    'ownerClaims',
    CLAIMS.map(({ userId, venueId, ...details }, index) => ({
      ...buildClaim(userId, venueId, {
        ...details,
        claimantName: COMMUNITY_MEMBERS[userId],
      }),
      createdAt: getCreatedAt(index),
    })),
  );
  await writeDocuments<VenueEdit>(
    'venueEdits',
    EDITS.map((edit, index) => ({
      ...edit,
      id: `${edit.venueId}-${edit.field}`,
      venueName: getSeedVenue(edit.venueId).name,
      status: 'pending',
      rejectionReason: null,
      createdAt: getCreatedAt(index),
    })),
  );
}
