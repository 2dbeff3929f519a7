import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { mapValues, pickBy } from 'es-toolkit';
import type { SyncCursor } from '../../api/changes';
import { appResumed, collectionsChanged, signedOut } from '../actions';
import { connectionChanged } from '../device/deviceSlice';
import type { Partitions, SyncedDocument } from './partitions';

export interface SyncCheckpoint {
  cursor: SyncCursor | null;
  /** The phone's time when the last complete sync started; 0 before the first. */
  readAt: number;
}

/** The phone's copy of one collection. */
export interface Replica extends SyncCheckpoint {
  isPrivate: boolean;
  partitions: Partitions<SyncedDocument>;
  /** Whether every stored partition is in `partitions`. */
  isLoaded: boolean;
  /** 0 when a sync is due. */
  requestedAt: number;
  errorReason: string | null;
}

const EMPTY_REPLICA: Replica = {
  isPrivate: false,
  partitions: {},
  isLoaded: false,
  cursor: null,
  readAt: 0,
  requestedAt: 0,
  errorReason: null,
};

const initialState: Record<string, Replica> = {};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    replicaChanged(
      state,
      { payload }: PayloadAction<{ name: string; changes: Partial<Replica> }>,
    ) {
      return {
        ...state,
        [payload.name]: {
          ...EMPTY_REPLICA,
          ...state[payload.name],
          ...payload.changes,
        },
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(
        signedOut,
        state =>
          pickBy(state, replica => !replica.isPrivate) as typeof initialState,
      )
      .addCase(collectionsChanged, (state, { payload: names }) => {
        for (const name of names) {
          if (state[name]) {
            state[name].requestedAt = 0;
          }
        }
      })
      .addMatcher(isAnyOf(appResumed, connectionChanged), state =>
        mapValues(state, replica => ({ ...replica, requestedAt: 0 })),
      ),
  selectors: {
    selectReplica: (state, name: string): Replica =>
      state[name] ?? EMPTY_REPLICA,
  },
});

export const { replicaChanged } = syncSlice.actions;
export const { selectReplica } = syncSlice.selectors;
