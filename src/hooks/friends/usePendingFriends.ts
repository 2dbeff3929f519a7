import { skipToken } from '@reduxjs/toolkit/query';
import { useWatchFriendScansQuery } from '../../store/friends/friendsApi';
import { useUserId } from '../auth/useUserId';
import { useLiveRead } from '../data/useLiveRead';
import { useNow } from '../time/useNow';

export interface PendingFriend {
  userId: string;
  displayName: string;
  /** `incoming` when the other user has scanned and waits for this one. */
  direction: 'incoming' | 'outgoing';
}

/** Follows the users with whom a scan in one direction exists. */
export function usePendingFriends(): PendingFriend[] {
  const userId = useUserId();
  const now = useNow();
  const scans =
    useLiveRead(useWatchFriendScansQuery(userId ?? skipToken)).data ?? [];

  return scans
    .filter(scan => scan.expiresAt > now)
    .map(scan =>
      scan.scannerId === userId
        ? {
            userId: scan.scannedId,
            displayName: scan.scannedName,
            direction: 'outgoing',
          }
        : {
            userId: scan.scannerId,
            displayName: scan.scannerName,
            direction: 'incoming',
          },
    );
}
