import { pickBy, union, uniq } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as functionsIndex from '../../../functions/src';
import { firestore } from '../../../functions/src/shared/admin';
import { runTrigger } from '../functions';

export type Change = Parameters<typeof runTrigger>[1];

export const FUNCTIONS = { ...functionsIndex };
export const CALLABLES = pickBy(
  FUNCTIONS,
  ({ __endpoint }) => 'callableTrigger' in __endpoint,
);
export const TRIGGERS = pickBy(
  FUNCTIONS,
  ({ __endpoint }) => 'eventTrigger' in __endpoint,
);

function getTriggerCollection({ __endpoint }): string {
  return __endpoint.eventTrigger.eventFilterPathPatterns.document.split('/')[0];
}

type Snapshots = Map<string, DocumentSnapshot>;

/** Reads, by path, every document of the collections that have a trigger. */
async function readTriggerSources(): Promise<Snapshots> {
  const results = await Promise.all(
    uniq(Object.values(TRIGGERS).map(getTriggerCollection)).map(collection =>
      firestore.collection(collection).get(),
    ),
  );
  return new Map(
    results
      .flatMap(({ docs }) => docs)
      .map(snapshot => [snapshot.ref.path, snapshot]),
  );
}

/** Runs `writeDocuments`, and returns its changes to the collections that have a trigger. */
async function recordChanges(
  writeDocuments: () => Promise<unknown>,
): Promise<Change[]> {
  const before = await readTriggerSources();
  await writeDocuments();
  const after = await readTriggerSources();
  const missingSnapshot = await firestore.collection('users').doc().get();
  const getVersion = (snapshots: Snapshots, path: string) =>
    snapshots.get(path)?.updateTime?.valueOf();
  return Promise.all(
    union([...before.keys()], [...after.keys()])
      .filter(path => getVersion(before, path) !== getVersion(after, path))
      .map(async path => ({
        before: before.get(path) ?? missingSnapshot,
        after: after.get(path) ?? (await firestore.doc(path).get()),
      })),
  );
}

export async function deliverChanges(changes: Change[]): Promise<void> {
  for (const change of changes) {
    for (const trigger of Object.values(TRIGGERS)) {
      if (getTriggerCollection(trigger) === change.after.ref.parent.id) {
        await runTrigger(trigger, change);
      }
    }
  }
}

/** Runs `writeDocuments` and then triggers, until they cause no further one. Returns all changes. */
export async function runWithTriggers(
  writeDocuments: () => Promise<unknown>,
): Promise<Change[]> {
  const changes = await recordChanges(writeDocuments);
  return changes.length === 0
    ? []
    : [...changes, ...(await runWithTriggers(() => deliverChanges(changes)))];
}
