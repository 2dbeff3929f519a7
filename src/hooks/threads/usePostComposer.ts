import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { MAX_BODY_LENGTH } from '../../../domain/shared/limits';
import {
  buildNewPost,
  resolveAuthorship,
} from '../../../domain/threads/newPost';
import { postBodySchema } from '../../../domain/threads/schemas';
import type { ThreadPost } from '../../../domain/threads/types';
import { isVenueOwner } from '../../../domain/venues/isVenueOwner';
import type { Venue } from '../../../domain/venues/types';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useUpdatePreferences } from '../auth/useUpdatePreferences';
import { useUserId } from '../auth/useUserId';
import { useValidationMessage } from '../forms/useValidationMessage';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useAction } from '../useAction';
import { usePostingPauseMessage } from './usePostingPauseMessage';
import { usePostWrites } from './usePostWrites';
import { useChangeDraft, useThreadDraft } from './useThreadDraft';

export interface PostComposerOptions {
  venue: Venue;
  draftKey: string;
  /** The posts on screen. */
  posts: ThreadPost[];
  onSent(post: ThreadPost): void;
}

export function usePostComposer({
  venue,
  draftKey,
  posts,
  onSent,
}: PostComposerOptions) {
  const { t } = useTranslation('threads');
  const userId = useUserId();
  const draft = useThreadDraft(draftKey);
  const changeDraft = useChangeDraft();
  const { createPost, editPost } = usePostWrites();
  const updatePreferences = useUpdatePreferences();
  const getValidationMessage = useValidationMessage();
  const offerAction = useAction(useNotificationPermission().offerNotifications);
  const isOwner = isVenueOwner(venue, userId);
  const pauseMessage = usePostingPauseMessage(isOwner);
  const [isBlankRefused, setIsBlankRefused] = useState(false);
  const [isGuidelinesOpen, setIsGuidelinesOpen] = useState(false);

  const text = (draft.edit ?? draft).body;
  const body = text.trim();

  async function saveEdit(postId: string): Promise<void> {
    if (body !== posts.find(post => post.id === postId)?.body) {
      await editPost(postId, body);
    }
    changeDraft(draftKey, { edit: null });
  }

  async function sendNewPost(user: User): Promise<void> {
    if (user.guidelinesAcceptedAt === null) {
      await updatePreferences({ guidelinesAcceptedAt: Date.now() });
      setIsGuidelinesOpen(false);
    }
    // The post must show last even when the phone's clock is behind the server's.
    const createdAt = Math.max(
      Date.now(),
      (maxBy(posts, post => post.updatedAt)?.updatedAt ?? 0) + 1,
    );
    const content = { venueId: venue.id, parentId: draft.parentId, body };
    const post = await createPost(
      buildNewPost(content, resolveAuthorship(user, venue)),
      createdAt,
    );
    changeDraft(draftKey, { body: '', parentId: null });
    onSent(post);
    // Not awaited: the Send button must not stay busy behind the permission sheet.
    offerAction.run(post.isOwner ? 'venuePosts' : 'threadReplies');
  }

  const sendAction = useAction((user: User) =>
    draft.edit ? saveEdit(draft.edit.postId) : sendNewPost(user),
  );
  const sendAfterGuidelines = useRequireSignIn(user =>
    user.guidelinesAcceptedAt === null
      ? setIsGuidelinesOpen(true)
      : sendAction.run(user),
  );

  function getErrorMessage(): string | undefined {
    if (body.length > MAX_BODY_LENGTH) {
      return getValidationMessage(
        { message: { code: 'tooLong', limit: MAX_BODY_LENGTH } },
        t('post.ownTitle'),
      );
    }
    return isBlankRefused ? t('composer.blank') : undefined;
  }

  return {
    draft,
    text,
    isOwner,
    pauseMessage,
    isSending: sendAction.isRunning,
    errorMessage: getErrorMessage(),
    changeText(newText: string) {
      setIsBlankRefused(false);
      changeDraft(
        draftKey,
        draft.edit
          ? { edit: { ...draft.edit, body: newText } }
          : { body: newText },
      );
    },
    cancelMode: () =>
      changeDraft(draftKey, draft.edit ? { edit: null } : { parentId: null }),
    submitText: () =>
      postBodySchema.isValidSync(text)
        ? sendAfterGuidelines()
        : setIsBlankRefused(true),
    guidelines: {
      isOpen: isGuidelinesOpen,
      onClose: () => setIsGuidelinesOpen(false),
      onAccept: useRequireSignIn(sendAction.run),
    },
  };
}
