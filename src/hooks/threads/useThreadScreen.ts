import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { ThreadFilter } from '../../../domain/threads/loadedThread';
import type { ThreadPost } from '../../../domain/threads/types';
import { THREAD_PAGE_SIZE } from '../../api/threadPages';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useAppSelector } from '../../store/hooks';
import {
  selectDraft,
  type ThreadDraft,
} from '../../store/threads/threadDraftsSlice';
import { useConfirmDiscard } from '../forms/useConfirmDiscard';
import { useMarkSeenNotifications } from '../notifications/useMarkSeenNotifications';
import { useNotifications } from '../notifications/useNotifications';
import { useAction } from '../useAction';
import { useLatestCallback } from '../useLatestCallback';
import { usePostWrites } from './usePostWrites';
import { useThread } from './useThread';
import { useChangeDraft } from './useThreadDraft';

export function useThreadScreen(
  venueId: string,
  linkedPostId: string | undefined,
) {
  const { t } = useTranslation(['threads', 'common']);
  const { requestConfirmation } = useConfirmation();
  const { deletePost } = usePostWrites();
  const changeDraft = useChangeDraft();
  const confirmDiscard = useConfirmDiscard();
  const editedPostId = useAppSelector(
    state => selectDraft(state, venueId).edit?.postId,
  );
  const inputRef = useRef<TextInput>(null);
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const [sentPostId, setSentPostId] = useState<string>();
  const [menuPost, setMenuPost] = useState<ThreadPost | null>(null);

  // A notification can change the link while the screen is open.
  useEffect(() => setFilter('all'), [linkedPostId]);

  const thread = useThread(
    { venueId, filter, pageSize: THREAD_PAGE_SIZE },
    linkedPostId,
  );
  const posts = useMemo(
    () => thread.rows.data?.map(row => row.post) ?? [],
    [thread.rows.data],
  );
  useMarkSeenNotifications(
    useNotifications({ isUnreadOnly: true }).data?.filter(
      notification =>
        'postId' in notification &&
        posts.some(post => post.id === notification.postId),
    ),
  );

  const deleteAction = useAction(async (post: ThreadPost) => {
    const isConfirmed = await requestConfirmation({
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await deletePost(post.id);
    if (post.id === editedPostId) {
      changeDraft(venueId, { edit: null });
    }
  });

  async function openComposer(changes: Partial<ThreadDraft>): Promise<void> {
    if (editedPostId === undefined || (await confirmDiscard())) {
      changeDraft(venueId, changes);
      inputRef.current?.focus();
    }
  }

  return {
    thread,
    posts,
    inputRef,
    sentPostId,
    filter,
    changeFilter: setFilter,
    /** A new key opens the list again: at the linked post once that is loaded, otherwise at the newest. */
    listKey: `${filter}/${posts.find(post => post.id === linkedPostId)?.id}`,
    menuPost,
    setMenuPost,
    startReply: useLatestCallback((post: ThreadPost) =>
      openComposer({ parentId: post.id, edit: null }),
    ),
    startEdit: (post: ThreadPost) =>
      openComposer({ edit: { postId: post.id, body: post.body } }),
    confirmDeletion: deleteAction.run,
    revealSentPost(post: ThreadPost) {
      setSentPostId(post.id);
      if (post.parentId === null) {
        setFilter('all');
      }
    },
  };
}
