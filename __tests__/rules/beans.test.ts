import { doc, setDoc } from 'firebase/firestore';
import { getFamilyNotes } from '../../domain/beans/flavorNotes';
import { BEAN_ORIGINS } from '../../domain/beans/origins';
import { buildBean, buildPersonalBean } from '../support/beanBuilders';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import { buildTestVenue } from '../support/venueBuilders';

type Actor = Awaited<ReturnType<typeof createActor>>;

async function createOwner() {
  const actor = await createActor({ role: 'owner' });
  const venue = await seedDocument(
    'venues',
    buildTestVenue({ ownerIds: [actor.user.id] }),
  );
  return {
    ...actor,
    bean: buildBean({ ownerVenueId: venue.id, roasterId: venue.id }),
  };
}

function writeDocument<Document extends { id: string }>(
  { firestore }: Actor,
  collectionName: string,
  document: Document,
) {
  return setDoc(
    doc(firestore, collectionName, document.id),
    buildWriteFields(document),
  );
}

describe('beans', () => {
  it('lets an owner list a bean whose roaster has no venue', async () => {
    const owner = await createOwner();

    await expect(
      writeDocument(owner, 'beans', { ...owner.bean, roasterId: null }),
    ).resolves.toBeUndefined();
  });

  it('lets an owner replace a bean with a tombstone', async () => {
    const owner = await createOwner();
    const { id, ownerVenueId } = await seedDocument('beans', owner.bean);

    await expect(
      writeDocument(owner, 'beans', { id, ownerVenueId, isTombstone: true }),
    ).resolves.toBeUndefined();
  });

  it("refuses to overwrite another venue's bean", async () => {
    const owner = await createOwner();
    const { id } = await seedDocument('beans', (await createOwner()).bean);

    await expect(
      writeDocument(owner, 'beans', { ...owner.bean, id }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['a name of 101 characters', { name: 'a'.repeat(101) }],
    ["another venue's roasterId", { roasterId: 'other-roaster' }],
    ['an unknown origin', { origin: 'Ethiopia' }],
    ['an unknown process', { process: 'boiled' }],
    ['an acidity of 6', { acidity: 6 }],
    ['a fractional body', { body: 2.5 }],
    ['9 notes', { notes: getFamilyNotes('berry').slice(0, 9) }],
    ['an extra field', { isFeatured: true }],
  ])('refuses a bean with %s', async (_, fields) => {
    const owner = await createOwner();

    await expect(
      writeDocument(owner, 'beans', { ...owner.bean, ...fields }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('personalBeans', () => {
  it('accepts every origin of the domain list', async () => {
    const actor = await createActor();

    const writes = BEAN_ORIGINS.map(origin =>
      writeDocument(
        actor,
        'personalBeans',
        buildPersonalBean({ userId: actor.user.id, origin }),
      ),
    );

    await expect(Promise.all(writes)).resolves.toHaveLength(
      BEAN_ORIGINS.length,
    );
  });

  it("refuses to overwrite another user's bean", async () => {
    const actor = await createActor();
    const bean = await seedDocument('personalBeans', buildPersonalBean());

    await expect(
      writeDocument(actor, 'personalBeans', { ...bean, userId: actor.user.id }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
