import type { Transaction } from 'firebase-admin/firestore';
import type { Venue } from '../../../domain/venues/types';
import { createNotification } from '../notifications/createNotification';

interface Decision {
  kind: 'venueDecision' | 'claimDecision' | 'editDecision';
  /** Null when the submitter's account is deleted. */
  userId: string | null;
  eventKey: string;
  venue: Pick<Venue, 'id' | 'name'>;
  /** Null for an acceptance. */
  rejectionReason: string | null;
}

/** Reads and then writes, like `createNotification`. */
export async function notifyOfDecision(
  transaction: Transaction,
  { kind, userId, eventKey, venue, rejectionReason }: Decision,
): Promise<void> {
  if (userId === null) {
    return;
  }
  await createNotification(transaction, {
    userId,
    eventKey,
    content: {
      kind,
      venueId: venue.id,
      venueName: venue.name,
      isAccepted: rejectionReason === null,
      reason: rejectionReason,
    },
  });
}
