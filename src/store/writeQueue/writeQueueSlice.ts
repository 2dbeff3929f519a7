import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { DocumentWrite } from '../../api/writes';
import { selectUserId } from '../auth/sessionSlice';

/** What the user is told, and can recover, when the server refuses a write. */
export interface WriteSummary {
  title: string;
  text?: string;
}

export interface QueuedWrite extends DocumentWrite {
  /** Increases with each write and sets the sending order. */
  sequence: number;
  summary: WriteSummary;
  /** A committed write stays, to overlay reads that are older than it. A refused one stays until dismissed. */
  status: 'pending' | 'committed' | 'refused';
  settledAt: number | null;
}

const initialState: QueuedWrite[] = [];

function replaceWrite(
  writes: QueuedWrite[],
  { payload }: PayloadAction<QueuedWrite>,
): QueuedWrite[] {
  return writes.map(write =>
    write.writeId === payload.writeId ? payload : write,
  );
}

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeQueued(writes, action: PayloadAction<QueuedWrite>) {
      writes.push(action.payload);
    },
    writeSettled: replaceWrite,
    writeRefused: replaceWrite,
    writesRemoved: (writes, action: PayloadAction<string[]>) =>
      writes.filter(write => !action.payload.includes(write.writeId)),
  },
  selectors: { selectAllWrites: writes => writes },
});

export const { writeQueued, writeSettled, writeRefused, writesRemoved } =
  writeQueueSlice.actions;
export const { selectAllWrites } = writeQueueSlice.selectors;

export const selectOwnWrites = createSelector(
  selectAllWrites,
  selectUserId,
  (writes, userId) => writes.filter(write => write.userId === userId),
);

export const selectPendingWrites = createSelector(selectOwnWrites, writes =>
  writes.filter(write => write.status === 'pending'),
);

export const selectRefusedWrites = createSelector(selectOwnWrites, writes =>
  writes.filter(write => write.status === 'refused'),
);
