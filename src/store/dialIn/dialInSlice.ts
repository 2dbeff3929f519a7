import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../actions';

const initialState: { beanId: string | null } = { beanId: null };

export const dialInSlice = createSlice({
  name: 'dialIn',
  initialState,
  reducers: {
    dialInBeanSelected: (_state, action: PayloadAction<string | null>) => ({
      beanId: action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: { selectDialInBeanId: state => state.beanId },
});

export const { dialInBeanSelected } = dialInSlice.actions;
export const { selectDialInBeanId } = dialInSlice.selectors;
