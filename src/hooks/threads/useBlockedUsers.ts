import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Block } from '../../../domain/threads/types';
import { useWatchBlocksQuery } from '../../store/threads/threadsApi';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidList } from '../data/useOverlay';

export function useBlockedUsers(): {
  blocks: Resource<Block[]>;
  blockedUserIds: ReadonlySet<string>;
} {
  const userId = useUserId();
  const blocks = useOverlaidList(
    useLiveRead(useWatchBlocksQuery(userId ?? skipToken)),
    'blocks',
  );
  const blockedUserIds = useMemo(
    () => new Set(blocks.data?.map(block => block.blockedUserId)),
    [blocks.data],
  );
  return { blocks, blockedUserIds };
}
