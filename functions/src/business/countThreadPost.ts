import type { ThreadPost } from '../../../domain/threads/types';
import { defineActivityTrigger } from './venueDays';

export const countThreadPost = defineActivityTrigger<ThreadPost>(
  'threadPosts',
  post =>
    post.status === 'visible' && !post.isDeleted ? { postCount: 1 } : {},
);
