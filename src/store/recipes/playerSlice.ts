import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  advanceSession,
  applyPlayerCommand,
  type BrewSession,
  type PlayerCommand,
} from '../../../domain/recipes/brewSession';
import { signedOut } from '../actions';

const initialState: { session: BrewSession | null } = { session: null };

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    brewOpened: (_state, action: PayloadAction<BrewSession>) => ({
      session: action.payload,
    }),
    brewClosed: () => initialState,
    commandIssued(
      state,
      { payload }: PayloadAction<{ command: PlayerCommand; now: number }>,
    ) {
      state.session &&= applyPlayerCommand(
        state.session,
        payload.command,
        payload.now,
      );
    },
    clockAdvanced(state, { payload: now }: PayloadAction<number>) {
      state.session &&= advanceSession(state.session, now);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectBrewSession: state => state.session,
    selectSessionInProgress: ({ session }) =>
      session?.status === 'running' || session?.status === 'paused'
        ? session
        : null,
  },
});

export const { brewOpened, brewClosed, commandIssued, clockAdvanced } =
  playerSlice.actions;
export const { selectBrewSession, selectSessionInProgress } =
  playerSlice.selectors;
