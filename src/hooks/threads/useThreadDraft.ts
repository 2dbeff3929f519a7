import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  draftChanged,
  selectDraft,
  type ThreadDraft,
} from '../../store/threads/threadDraftsSlice';

export function useThreadDraft(draftKey: string): ThreadDraft {
  return useAppSelector(state => selectDraft(state, draftKey));
}

/** Separate from `useThreadDraft`, so a list can start a reply without rendering on each keystroke. */
export function useChangeDraft(): (
  draftKey: string,
  changes: Partial<ThreadDraft>,
) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (draftKey, changes) => dispatch(draftChanged({ draftKey, changes })),
    [dispatch],
  );
}
