import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../actions';

interface BusinessState {
  /** The venue that Business showed last. */
  venueId: string | null;
}

const initialState: BusinessState = { venueId: null };

export const businessSlice = createSlice({
  name: 'business',
  initialState,
  reducers: {
    businessVenueSelected(state, action: PayloadAction<string>) {
      state.venueId = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: { selectBusinessVenueId: state => state.venueId },
});

export const { businessVenueSelected } = businessSlice.actions;
export const { selectBusinessVenueId } = businessSlice.selectors;
