import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ThreadRow } from '../../../domain/threads/buildThreadRows';
import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import type { Thread } from '../../hooks/threads/useThread';
import {
  END_THRESHOLD_RATIO,
  useThreadScroll,
} from '../../hooks/threads/useThreadScroll';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { VirtualList } from '../ui/VirtualList';
import { ThreadListRow } from './ThreadListRow';

const POSITION_OPTIONS = { autoscrollToBottomThreshold: END_THRESHOLD_RATIO };
/** Leaves the post before the linked one in view. */
const LINKED_POST_POSITION = { viewOffset: -280 };

interface ThreadListProps {
  rows: ThreadRow[];
  pages: Thread['pages'];
  venue: Venue | undefined;
  linkedPostId: string | undefined;
  sentPostId: string | undefined;
  onReply: (post: ThreadPost) => void;
  onOpenMenu: (post: ThreadPost) => void;
}

export function ThreadList({
  rows,
  pages,
  linkedPostId,
  sentPostId,
  ...rowProps
}: ThreadListProps) {
  const { t } = useTranslation('threads');
  const { listProps, newPostCount, scrollToEnd } = useThreadScroll(
    rows,
    sentPostId,
  );
  const linkedIndex = rows.findIndex(row => row.post.id === linkedPostId);
  const hasGap = rows.some(row => row.isAfterGap);

  const pageBoundary = (
    <Stack
      align="center"
      justify="center"
      hasGutter
      style={styles.pageBoundary}
    >
      {pages.olderCursor ? (
        <Button
          label={hasGap ? t('showBetween') : t('showEarlier')}
          variant="text"
          size="small"
          isBusy={pages.isLoadingOlderPosts}
          onPress={pages.loadOlderPosts}
        />
      ) : (
        <AppText variant="bodySmall" isMuted align="center">
          {t('beginning')}
        </AppText>
      )}
    </Stack>
  );

  function renderRow({
    item: { post, unloadedReplyCount, isAfterGap },
  }: {
    item: ThreadRow;
  }) {
    return (
      <>
        {isAfterGap && pageBoundary}
        <ThreadListRow
          {...rowProps}
          post={post}
          unloadedReplyCount={unloadedReplyCount}
          isHighlighted={post.id === linkedPostId}
          isExpanding={post.id === pages.expandingPostId}
          onExpand={pages.loadReplies}
        />
      </>
    );
  }

  return (
    <Stack gap="none" isExpanded>
      <VirtualList
        {...listProps}
        aria-label={t('title')}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.post.id}
        getItemType={row => (row.post.parentId === null ? 'post' : 'reply')}
        initialScrollIndex={linkedIndex >= 0 ? linkedIndex : rows.length - 1}
        initialScrollIndexParams={
          linkedIndex >= 0 ? LINKED_POST_POSITION : undefined
        }
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={hasGap ? undefined : pages.loadOlderPosts}
        ListHeaderComponent={hasGap ? null : pageBoundary}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {newPostCount > 0 && (
        <Button
          label={t('newPosts', { count: newPostCount })}
          icon={ArrowDown}
          size="small"
          onPress={scrollToEnd}
          style={styles.newPostsButton}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  pageBoundary: { minHeight: MIN_TOUCH_SIZE },
  newPostsButton: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
  },
});
