import {
  dumpDatabase,
  type DatabaseDump,
} from '../../support/backend/isolatedProject';
import { uniq, without } from 'es-toolkit';
import { fieldOverrides } from '../../../firestore.indexes.json';
import { deleteAccount } from '../../../functions/src/settings/deleteAccount';
import { exportAccountData } from '../../../functions/src/settings/exportAccountData';
import {
  deliverChanges,
  runWithTriggers,
} from '../../support/backend/exportedFunctions';
import { fillDatabase } from '../../support/backend/fillDatabase';
import { listCollectionNames } from '../../support/backend/sourceFiles';
import { runCallable } from '../../support/functions';
import type { TestUser } from '../../support/users';

const SETUP_TIMEOUT_MS = 180_000;

/** Secrets, image bytes, curators' cases, and copies of what the export holds in another form. */
const UNEXPORTED_COLLECTIONS = [
  'brewDates',
  'checkInReceipts',
  'friendCodes',
  'friendLists',
  'friendQrTokens',
  'media',
  'milesCounters',
  'moderationCases',
  'passkeyChallenges',
  'visitedVenues',
  'wantSubscriptions',
];

let fixture: Awaited<ReturnType<typeof fillDatabase>>;
let filledDatabase: DatabaseDump;
let accountData: Record<string, { id: string }[]>;
let purgedDatabase: DatabaseDump;

// Filling the database takes seconds, so the tests share one export and one deletion.
beforeAll(async () => {
  fixture = await fillDatabase();
  filledDatabase = await dumpDatabase();
  accountData = await runCallable(exportAccountData, fixture.user, {});
  await runWithTriggers(() =>
    runCallable(deleteAccount, fixture.user, { shouldEraseText: false }),
  );
  purgedDatabase = await dumpDatabase();
}, SETUP_TIMEOUT_MS);

function getCollectionName(path: string): string {
  return path.split('/')[0];
}

function listCollections(paths: string[]): string[] {
  return uniq(paths.map(getCollectionName)).sort();
}

/** Lists the keys of the entries that contain the id, name or address of `user`. */
function listTraces(
  entries: object,
  { id, displayName, email }: TestUser,
): string[] {
  return Object.entries(entries)
    .filter(entry =>
      [id, displayName, email].some(text =>
        JSON.stringify(entry).includes(text),
      ),
    )
    .map(([key]) => key);
}

function listOwnedPaths(database: DatabaseDump, user: TestUser): string[] {
  return Object.keys(database).filter(path => {
    const { userId, authorId } = database[path];
    return (userId ?? authorId)?.stringValue === user.id;
  });
}

describe('the filled database', () => {
  it('has a document in every collection but accountDeletions', () => {
    expect(listCollections(Object.keys(filledDatabase))).toEqual(
      without(listCollectionNames(), 'accountDeletions'),
    );
  });
});

describe('account deletion', () => {
  it("leaves the user's id, name and address only in the deletion record", () => {
    expect(listTraces(purgedDatabase, fixture.user)).toEqual([
      `accountDeletions/${fixture.user.id}`,
    ]);
  });

  it('leaves a deletion record that holds only the choice and its expiry', () => {
    expect(purgedDatabase[`accountDeletions/${fixture.user.id}`]).toEqual({
      shouldEraseText: { booleanValue: false },
      expiresAt: { timestampValue: expect.any(String) },
    });
  });

  it("keeps another user's documents, except their block of the deleted user", () => {
    const { user, blockingUser } = fixture;

    expect(listOwnedPaths(purgedDatabase, blockingUser)).toEqual(
      without(
        listOwnedPaths(filledDatabase, blockingUser),
        `blocks/${blockingUser.id}_${user.id}`,
      ),
    );
  });

  it("removes the case of the user's recipe, and keeps those of their post and review", () => {
    const listCaseKinds = (database: DatabaseDump) =>
      uniq(
        Object.keys(database)
          .filter(path => getCollectionName(path) === 'moderationCases')
          .map(path => database[path].contentKind.stringValue),
      ).sort();

    expect(listCaseKinds(filledDatabase)).toEqual(['post', 'recipe', 'review']);
    expect(listCaseKinds(purgedDatabase)).toEqual(['post', 'review']);
  });

  it('is not undone by late deliveries of earlier changes', async () => {
    await deliverChanges(fixture.changes);

    expect(listTraces(await dumpDatabase(), fixture.user)).toEqual([
      `accountDeletions/${fixture.user.id}`,
    ]);
  });
});

describe('the data export', () => {
  it('holds every document that the user owns or wrote', () => {
    const missingPaths = listOwnedPaths(filledDatabase, fixture.user).filter(
      path => {
        const [collection, documentId] = path.split('/');
        return !accountData[collection]?.some(({ id }) => id === documentId);
      },
    );

    expect(listCollections(missingPaths)).toEqual(UNEXPORTED_COLLECTIONS);
  });

  it('does not name a user who blocked and reported the caller', () => {
    expect(listTraces(accountData, fixture.blockingUser)).toEqual([]);
  });

  it('does not name the owners of a venue that the caller submitted', () => {
    expect(JSON.stringify(accountData)).not.toContain(fixture.coOwner.id);
  });

  it('names a friend only as a friend and as the author of a reply', () => {
    expect(listTraces(accountData, fixture.friend).sort()).toEqual([
      'friends',
      'notifications',
    ]);
  });

  it('describes a passkey without its credential', () => {
    expect(Object.keys(accountData.passkeys[0])).toEqual([
      'id',
      'createdAt',
      'lastUsedAt',
    ]);
  });
});

describe('TTL policies', () => {
  const policies = fieldOverrides.filter(override => override.ttl);

  it('exist for exactly the collections with expiresAt', () => {
    const database = { ...filledDatabase, ...purgedDatabase };

    const expiringPaths = Object.keys(database).filter(
      path => 'expiresAt' in database[path],
    );

    expect(policies.map(policy => policy.collectionGroup).sort()).toEqual(
      listCollections(expiringPaths),
    );
  });

  it.each(policies)(
    'name a timestamp field of $collectionGroup',
    ({ collectionGroup, fieldPath }) => {
      const [, fields] = Object.entries({
        ...filledDatabase,
        ...purgedDatabase,
      }).find(([path]) => getCollectionName(path) === collectionGroup);

      expect(fields[fieldPath]).toHaveProperty('timestampValue');
    },
  );
});
