import type { FriendQr } from '../../../domain/friends/friendQr';
import { useGetFriendQrQuery } from '../../store/friends/friendsApi';
import type { Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';

/** Reads the signed-in user's QR content. Its stored copy can be shown offline. */
export function useFriendQr(): Resource<FriendQr> {
  return useStoredRead(useGetFriendQrQuery());
}
