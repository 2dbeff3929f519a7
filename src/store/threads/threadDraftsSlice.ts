import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, omit } from 'es-toolkit';
import type { PostContent } from '../../../domain/threads/newPost';
import { signedOut } from '../actions';
import { writeRefused } from '../writeQueue/writeQueueSlice';

export interface ThreadDraft {
  body: string;
  parentId: string | null;
  /** An edit in progress. `body` waits beneath it. */
  edit: { postId: string; body: string } | null;
}

/** The key is a venue id, or a post id for an answer in "Waiting for a reply". */
type ThreadDrafts = Record<string, ThreadDraft>;

const EMPTY_DRAFT: ThreadDraft = { body: '', parentId: null, edit: null };
const initialState: ThreadDrafts = {};

function getDraft(drafts: ThreadDrafts, draftKey: string): ThreadDraft {
  return drafts[draftKey] ?? EMPTY_DRAFT;
}

function updateDraft(
  drafts: ThreadDrafts,
  draftKey: string,
  changes: Partial<ThreadDraft>,
): ThreadDrafts {
  const draft = { ...getDraft(drafts, draftKey), ...changes };
  return isEqual(draft, EMPTY_DRAFT)
    ? omit(drafts, [draftKey])
    : { ...drafts, [draftKey]: draft };
}

export const threadDraftsSlice = createSlice({
  name: 'threadDrafts',
  initialState,
  reducers: {
    draftChanged: (
      drafts,
      {
        payload,
      }: PayloadAction<{ draftKey: string; changes: Partial<ThreadDraft> }>,
    ) => updateDraft(drafts, payload.draftKey, payload.changes),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(writeRefused, (drafts, { payload: write }) => {
        if (write.collection !== 'threadPosts' || write.operation !== 'set') {
          return drafts;
        }
        const { venueId, parentId, body } = write.fields as PostContent;
        const typedBody = getDraft(drafts, venueId).body;
        return updateDraft(
          drafts,
          venueId,
          typedBody ? { body: `${typedBody}\n\n${body}` } : { body, parentId },
        );
      }),
  selectors: { selectDraft: getDraft },
});

export const { draftChanged } = threadDraftsSlice.actions;
export const { selectDraft } = threadDraftsSlice.selectors;
