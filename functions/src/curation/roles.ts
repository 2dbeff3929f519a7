import type { Transaction } from 'firebase-admin/firestore';
import type { Role } from '../../../domain/auth/types';
import { emailSchema } from '../../../domain/shared/fieldSchemas';
import { ignoreMissingAuthUser } from '../auth/ignoreMissingAuthUser';
import { auth, firestore } from '../shared/admin';
import { requireDocument } from './preconditions';

/**
 * Sets the role claim and `users.role`. The claim is set before the commit, because the app
 * refreshes its token as soon as the document changes. A claim alone grants nothing.
 */
export async function writeRole(
  transaction: Transaction,
  userId: string,
  role: Role,
): Promise<void> {
  await auth.setCustomUserClaims(userId, { role }).catch(ignoreMissingAuthUser);
  transaction.update(firestore.doc(`users/${userId}`), { role });
}

export async function listOwnedVenueIds(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const { docs } = await transaction.get(
    firestore
      .collection('venues')
      .where('ownerIds', 'array-contains', userId)
      .select(),
  );
  return docs.map(({ id }) => id);
}

/** Grants or revokes the curator role. Only the operator script calls this. */
export async function setCuratorRole(
  email: string,
  isCurator: boolean,
): Promise<Role> {
  const { uid, emailVerified } = await auth.getUserByEmail(
    emailSchema.validateSync(email),
  );
  // Anyone can create an account under another person's address.
  if (isCurator && !emailVerified) {
    throw new Error(`The address ${email} is not verified`);
  }

  return firestore.runTransaction(async transaction => {
    await requireDocument(`users/${uid}`, transaction);
    const venueIds = await listOwnedVenueIds(transaction, uid);
    const ordinaryRole = venueIds.length > 0 ? 'owner' : 'user';
    const role = isCurator ? 'curator' : ordinaryRole;
    await writeRole(transaction, uid, role);
    return role;
  });
}
