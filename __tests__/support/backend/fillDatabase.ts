import { randomUUID } from 'node:crypto';
import type { User } from '../../../domain/auth/types';
import { formatMediaUrl } from '../../../domain/media/media';
import { getCaseId } from '../../../domain/threads/documentIds';
import { resolveAuthorship } from '../../../domain/threads/newPost';
import type { Venue } from '../../../domain/venues/types';
import { storeUser } from '../businessFactories';
import { rateOnSite } from '../checkIn/checkInFactories';
import { storeDocument } from '../database';
import { runCallable } from '../functions';
import { openInProcessMailbox } from '../mailbox';
import { buildPost, buildReport } from '../threadBuilders';
import { createUser, type TestUser } from '../users';
import { buildTestVenue } from '../venueBuilders';
import { CURATOR_REQUESTS, USER_REQUESTS } from './callableRequests';
import type { ClientDocuments } from './clientDocuments';
import { FUNCTIONS, runWithTriggers } from './exportedFunctions';
import { storeClientDocuments } from './storeClientDocuments';

async function addCredentials(user: TestUser): Promise<void> {
  await openInProcessMailbox();
  await runCallable(FUNCTIONS.requestSignInCode, null, {
    recipient: user.email,
    language: 'en',
  });
  await runCallable(
    FUNCTIONS.startPasskeyRegistration,
    user,
    {},
    { email: user.email, email_verified: true },
  );
  await storeDocument('passkeys', {
    id: randomUUID(),
    userId: user.id,
    credentialId: 'credential',
    publicKey: 'key',
    signatureCount: 0,
    createdAt: Date.now(),
    lastUsedAt: null,
  });
}

async function addFriendAndPendingScan(
  user: User,
  friend: User,
): Promise<void> {
  const friendCode = await runCallable(FUNCTIONS.createFriendCode, user, {});
  await runCallable(FUNCTIONS.redeemFriendCode, friend, friendCode);
  const friendQr = await runCallable(FUNCTIONS.getFriendQr, user, {});
  await runCallable(FUNCTIONS.scanFriendQr, await storeUser(), friendQr);
}

async function addAnsweredPost(
  venue: Venue,
  author: User,
  replier: User,
): Promise<void> {
  const storePost = (user: User, parentId: string | null) =>
    storeDocument(
      'threadPosts',
      buildPost({
        venueId: venue.id,
        parentId,
        ...resolveAuthorship(user, venue),
      }),
    );
  const post = await storePost(author, null);
  await storePost(replier, post.id);
}

/**
 * Writes to every collection but `accountDeletions`, through the functions where they are the writer.
 * `user` is also a venue owner and a curator. `blockingUser` has private data, and blocks and reports `user`.
 */
export async function fillDatabase() {
  const user = await createUser({
    displayName: 'Zofia Wrona',
    role: 'curator',
  });
  const friend = await createUser({ displayName: 'Jana Malá' });
  const blockingUser = await createUser({ displayName: 'Otto Berg' });
  const coOwner = await storeUser({ role: 'owner' });
  const venue = buildTestVenue({ userId: user.id, ownerIds: [coOwner.id] });
  let documents: ClientDocuments;

  const clientChanges = await runWithTriggers(async () => {
    await storeDocument('venues', venue);
    documents = await storeClientDocuments(user, venue, await storeUser());
    await storeClientDocuments(blockingUser, venue, user);
    await addAnsweredPost(venue, friend, user);
    await addAnsweredPost(venue, user, friend);
  });

  const callableChanges = await runWithTriggers(async () => {
    await addCredentials(user);
    await addFriendAndPendingScan(user, friend);
    const { visit } = await rateOnSite(user, venue, { comment: 'Lovely.' });
    await storeDocument(
      'reports',
      buildReport({
        userId: blockingUser.id,
        contentKind: 'review',
        contentId: visit.id,
      }),
    );
    await storeDocument(
      'reports',
      buildReport({
        userId: blockingUser.id,
        contentKind: 'recipe',
        contentId: documents.recipes.id,
      }),
    );
    const requests = {
      attachVisitPhoto: {
        visitId: visit.id,
        photoUrl: formatMediaUrl(documents.media.id),
      },
      submitVenue: USER_REQUESTS.submitVenue,
      decideClaim: { claimId: documents.ownerClaims.id, rejectionReason: null },
      decideEdit: { editId: documents.venueEdits.id, rejectionReason: null },
      moderateContent: {
        caseId: getCaseId(documents.reports),
        action: 'hideAndPause',
      },
      saveCityStamp: CURATOR_REQUESTS.saveCityStamp,
      saveGlossaryTerm: CURATOR_REQUESTS.saveGlossaryTerm,
    };
    for (const [name, request] of Object.entries(requests)) {
      await runCallable(FUNCTIONS[name], user, request);
    }
  });

  return {
    user,
    friend,
    blockingUser,
    coOwner,
    changes: [...clientChanges, ...callableChanges],
  };
}
