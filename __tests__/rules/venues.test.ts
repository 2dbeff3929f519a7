import { randomUUID } from 'node:crypto';
import {
  collection,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { BREW_METHODS } from '../../domain/brewing/brewMethods';
import { STAMP_EMBLEMS, STAMP_INKS } from '../../domain/passport/types';
import { WEEKDAYS } from '../../domain/venues/openingHours';
import {
  VENUE_EDIT_FIELDS,
  getVenueEditValues,
  pickVenueChange,
} from '../../domain/venues/venueEdits';
import {
  PERMISSION_DENIED,
  buildWriteFields,
  createActor,
  seedDocument,
} from '../support/rules';
import { buildTestVenue } from '../support/venueBuilders';
import { createVenueOwner } from '../support/venueRules';

const FULL_WEEK = WEEKDAYS.flatMap(weekday => [
  { weekday, opensAt: '08:00', closesAt: '12:00' },
  { weekday, opensAt: '14:00', closesAt: '02:00' },
]);

const INVALID_DETAILS = [
  ['name', ' '],
  ['name', 'x'.repeat(101)],
  ['address', 5],
  ['attributes', { work: true, dog: 'yes', outdoor: false }],
  ['brewMethods', ['instant']],
  ['openingHours', [{ weekday: 8, opensAt: '08:00', closesAt: '12:00' }]],
  [
    'openingHours',
    [...FULL_WEEK.slice(1), { weekday: 1, opensAt: '8 am', closesAt: '12:00' }],
  ],
  ['openingHours', [...FULL_WEEK, FULL_WEEK[0]]],
  ['website', 'peaberry://map'],
  ['phone', 'call us'],
  ['status', 'closed'],
];

function updateVenue(firestore, venue, fields) {
  return updateDoc(
    doc(firestore, 'venues', venue.id),
    buildWriteFields(fields),
  );
}

describe('venues', () => {
  it('rejects a list without the status filter', async () => {
    const { firestore } = await createActor();

    await expect(
      getDocs(collection(firestore, 'venues')),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('lets an owner update every descriptive field at its largest', async () => {
    const { firestore, venue } = await createVenueOwner();

    const result = updateVenue(firestore, venue, {
      name: 'x'.repeat(100),
      address: 'x'.repeat(200),
      attributes: { work: true, dog: true, outdoor: true },
      brewMethods: BREW_METHODS,
      openingHours: FULL_WEEK,
      website: 'https://www.kavárna.example:8443/menu?day=1',
      phone: '+49 (0) 30 / 123-456',
      stampMark: { ink: 'cherry', emblem: 'cup' },
    });

    await expect(result).resolves.toBeUndefined();
  });

  it('accepts every stamp ink and emblem', async () => {
    const { firestore, venue } = await createVenueOwner();

    for (const [index, emblem] of STAMP_EMBLEMS.entries()) {
      const stampMark = { emblem, ink: STAMP_INKS[index % STAMP_INKS.length] };
      await expect(
        updateVenue(firestore, venue, { stampMark }),
      ).resolves.toBeUndefined();
    }
  });

  it.each([
    ...INVALID_DETAILS,
    ['ownerIds', []],
    ['lat', 0],
    ['ratingAvg', 5],
    ['barBeanIds', ['guji']],
    ['stampMark', { ink: 'gold', emblem: 'cup' }],
  ])("rejects an owner's invalid write %# to %s", async (field, value) => {
    const { firestore, venue } = await createVenueOwner();

    await expect(
      updateVenue(firestore, venue, { [field]: value }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('venueEdits', () => {
  async function suggestEdit(overrides = {}, venueOverrides = {}) {
    const { user, firestore } = await createActor();
    const venue = await seedDocument('venues', buildTestVenue(venueOverrides));
    const reference = doc(firestore, 'venueEdits', randomUUID());
    const edit = {
      venueId: venue.id,
      venueName: venue.name,
      userId: user.id,
      field: 'name',
      value: 'Renamed',
      status: 'pending',
      rejectionReason: null,
      createdAt: serverTimestamp(),
    };
    await setDoc(reference, buildWriteFields({ ...edit, ...overrides }));
    return reference;
  }

  it.each(VENUE_EDIT_FIELDS)('accepts a change of %s', async field => {
    const values = getVenueEditValues(
      buildTestVenue({ openingHours: FULL_WEEK, status: 'closed' }),
    );

    await expect(
      suggestEdit(pickVenueChange(values, field)),
    ).resolves.toBeDefined();
  });

  it.each([...INVALID_DETAILS, ['position', { lat: 91, lon: 0 }]])(
    'rejects the invalid value %# of %s',
    async (field, value) => {
      await expect(suggestEdit({ field, value })).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );

  it.each([{ status: 'accepted' }, { userId: 'other-user' }, { createdAt: 0 }])(
    'rejects %j',
    async overrides => {
      await expect(suggestEdit(overrides)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );

  it('rejects an edit of an unvetted venue', async () => {
    await expect(
      suggestEdit({}, { status: 'submitted' }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('rejects the author accepting their own edit', async () => {
    const reference = await suggestEdit();

    await expect(
      updateDoc(reference, buildWriteFields({ status: 'accepted' })),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
