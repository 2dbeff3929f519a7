import { skipToken } from '@reduxjs/toolkit/query';
import type { User } from '../../../domain/auth/types';
import { useWatchUserQuery } from '../../store/auth/authApi';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidDocument } from '../data/useOverlay';
import { useUserId } from './useUserId';

interface Session {
  /** Null for a guest. */
  userId: string | null;
  /** The live `users` document with queued changes. Undefined for a guest and until it is read. */
  user: User | undefined;
  userResource: Resource<User>;
  /** The server has deleted the account. */
  isDeleted: boolean;
}

export function useSession(): Session {
  const userId = useUserId();
  const resource = useOverlaidDocument(
    useLiveRead(useWatchUserQuery(userId ?? skipToken)),
    'users',
    userId,
  );
  const user = (userId && resource.data) || undefined;

  return {
    userId,
    user,
    userResource: { ...resource, data: user },
    isDeleted: resource.data === null,
  };
}
