import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { NewPostFields } from '../../../domain/threads/newPost';
import type { ThreadPost } from '../../../domain/threads/types';
import { useEnqueueWrite } from '../data/useEnqueueWrite';

/** Queues the user's writes to `threadPosts`. The times in them show until the server's arrive. */
export function usePostWrites() {
  const { t } = useTranslation('threads');
  const enqueueWrite = useEnqueueWrite();

  function updatePost(
    postId: string,
    changes: Partial<ThreadPost>,
  ): Promise<void> {
    return enqueueWrite({
      collection: 'threadPosts',
      documentId: postId,
      operation: 'update',
      fields: { ...changes, updatedAt: Date.now() },
      summary: { title: t('post.ownTitle'), text: changes.body },
    });
  }

  async function createPost(
    fields: NewPostFields,
    createdAt: number,
  ): Promise<ThreadPost> {
    const post = {
      ...fields,
      id: createUuid(),
      createdAt,
      updatedAt: createdAt,
    };
    await enqueueWrite({
      collection: 'threadPosts',
      documentId: post.id,
      operation: 'set',
      fields: post,
      serverTimeFields: ['createdAt'],
      summary: { title: t('post.ownTitle'), text: post.body },
    });
    return post;
  }

  return {
    createPost,
    editPost: (postId: string, body: string) =>
      updatePost(postId, { body, isEdited: true }),
    deletePost: (postId: string) =>
      updatePost(postId, { body: '', isDeleted: true }),
  };
}
