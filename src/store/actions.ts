import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds a user's data resets on this action. */
export const signedOut = createAction<{ userId: string }>('session/signedOut');

/** Marks the reads and the synced copies of the named collections as out of date. */
export const collectionsChanged = createAction<string[]>(
  'data/collectionsChanged',
);

/** The app returned to the foreground. */
export const appResumed = createAction('app/resumed');
