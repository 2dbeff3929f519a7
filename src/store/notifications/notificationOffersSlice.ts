import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type NotificationPurpose = 'threadReplies' | 'venuePosts' | 'wantAlerts';

const initialState: NotificationPurpose[] = [];

/** The purposes for which this phone has already offered notifications. */
export const notificationOffersSlice = createSlice({
  name: 'notificationOffers',
  initialState,
  reducers: {
    notificationsOffered(purposes, action: PayloadAction<NotificationPurpose>) {
      purposes.push(action.payload);
    },
  },
  selectors: { selectOfferedPurposes: purposes => purposes },
});

export const { notificationsOffered } = notificationOffersSlice.actions;
export const { selectOfferedPurposes } = notificationOffersSlice.selectors;
