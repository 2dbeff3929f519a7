import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../api/auth';
import { signedOut } from '../actions';

/** Stored, so start-up shows the account's data without waiting for Firebase Auth's network check. */
interface SessionState {
  /** Set once the account's `users` document exists. */
  account: Account | null;
  /** The name from the sign-up form, until `ensureUser` has stored it. */
  signUpName: string | null;
}

const initialState: SessionState = { account: null, signUpName: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInStarted(state, action: PayloadAction<{ signUpName: string | null }>) {
      state.signUpName = action.payload.signUpName;
    },
    signedIn: (_state, action: PayloadAction<Account>) => ({
      account: action.payload,
      signUpName: null,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectAccount: state => state.account,
    selectUserId: state => state.account?.userId ?? null,
    selectSignUpName: state => state.signUpName,
  },
});

export const { signInStarted, signedIn } = sessionSlice.actions;
export const { selectAccount, selectUserId, selectSignUpName } =
  sessionSlice.selectors;
