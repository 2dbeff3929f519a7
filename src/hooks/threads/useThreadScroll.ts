import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadRow } from '../../../domain/threads/buildThreadRows';
import { useUserId } from '../auth/useUserId';
import { useLatestCallback } from '../useLatestCallback';

/** A reader within this share of the list's height from its end follows new posts. */
export const END_THRESHOLD_RATIO = 0.2;

/** Scrolls to `sentPostId` once its row exists, and counts the posts that arrive while the reader is scrolled up. */
export function useThreadScroll(
  rows: ThreadRow[],
  sentPostId: string | undefined,
) {
  const userId = useUserId();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  /** The time of the newest post when the reader scrolled up; null while they are at the end. */
  const [seenUntilAt, setSeenUntilAt] = useState<number | null>(null);

  const topLevelPosts = rows
    .map(row => row.post)
    .filter(post => post.parentId === null);
  const targetIndex = rows.findIndex(row => row.post.id === sentPostId);
  const hasTargetRow = targetIndex >= 0;
  const scrollToTarget = useLatestCallback(() =>
    listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5 }),
  );

  useEffect(() => {
    if (hasTargetRow) {
      scrollToTarget();
    }
  }, [hasTargetRow, sentPostId, scrollToTarget]);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isAtEnd =
      distanceToEnd <= layoutMeasurement.height * END_THRESHOLD_RATIO;
    setSeenUntilAt(previousTime =>
      isAtEnd
        ? null
        : (previousTime ?? topLevelPosts.at(-1)?.createdAt ?? null),
    );
  }

  return {
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
    },
    newPostCount: topLevelPosts.filter(
      post =>
        post.createdAt > (seenUntilAt ?? Infinity) && post.authorId !== userId,
    ).length,
    scrollToEnd() {
      setSeenUntilAt(null);
      listRef.current?.scrollToEnd({ animated: true });
    },
  };
}
