import { buildSampleEntry } from '../../scripts/bench/journal/buildSampleEntry';
import {
  buildWriteFields,
  createActor,
  getFirestoreAs,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';

async function createOwnedEntry() {
  const { user, firestore } = await createActor();
  const entry = await seedDocument(
    'brewEntries',
    buildSampleEntry({ userId: user.id }),
  );
  return { user, firestore, entry, path: `brewEntries/${entry.id}` };
}

describe('the owner of a brew entry', () => {
  it('restores it after replacing it with a tombstone', async () => {
    const { user, firestore, entry, path } = await createOwnedEntry();
    await firestore
      .doc(path)
      .set(buildWriteFields({ userId: user.id, isTombstone: true }));

    await expect(
      firestore.doc(path).set(buildWriteFields(entry)),
    ).resolves.toBeUndefined();
  });

  it.each([
    ['userId', 'another-user'],
    ['method', 'instant'],
    ['doseG', 0],
    ['doseG', NaN],
    ['yieldG', 20001],
    ['timeS', 1.5],
    ['waterTemperatureC', 101],
    ['rating', 6],
    ['grindSetting', 22],
    ['notes', 'x'.repeat(2001)],
    ['localDate', '2026-02-31'],
    ['localDate', '2026-03-01'],
    ['localTime', '25:00'],
    ['createdAt', 'today'],
    ['isTombstone', true],
    ['points', 500],
  ])('cannot write an invalid %s (case %#)', async (field, value) => {
    const { firestore, entry, path } = await createOwnedEntry();

    const write = firestore
      .doc(path)
      .set(buildWriteFields({ ...entry, [field]: value }));

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot date it in the future', async () => {
    const { user, firestore, path } = await createOwnedEntry();
    const entry = buildSampleEntry({
      userId: user.id,
      localDate: '2999-01-01',
    });

    await expect(
      firestore.doc(path).set(buildWriteFields(entry)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe("another user's brew entry", () => {
  it.each([
    ['an entry', buildSampleEntry()],
    ['a tombstone', { isTombstone: true }],
  ])('cannot be replaced with %s', async (_case, fields) => {
    const { path } = await createOwnedEntry();
    const { user, firestore } = await createActor();

    const write = firestore
      .doc(path)
      .set(buildWriteFields({ ...fields, userId: user.id }));

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

it('refuses an entry from a deleted account', async () => {
  const entry = buildSampleEntry({ userId: 'deleted-user' });

  const write = getFirestoreAs(entry.userId)
    .doc(`brewEntries/${entry.id}`)
    .set(buildWriteFields(entry));

  await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
});
