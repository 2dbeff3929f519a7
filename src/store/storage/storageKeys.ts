/** The storage format version. A change to a stored shape needs a new version and a migration. */
const KEY_PREFIX = 'peaberry/v1';

export const WRITE_QUEUE_PREFIX = `${KEY_PREFIX}/writes/`;

export function getSliceKey(sliceName: string): string {
  return `${KEY_PREFIX}/state/${sliceName}`;
}

/** Returns the prefix of an account's copies of server data; with null, of the public copies. */
export function getCachePrefix(userId: string | null): string {
  return `${KEY_PREFIX}/cache/${userId ?? 'public'}/`;
}
