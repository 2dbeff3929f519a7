import { boolean, object, type InferType } from 'yup';

/** Deleting an account needs a sign-in at most this old. */
export const RECENT_SIGN_IN_MAX_AGE_S = 5 * 60;

export const accountDeletionSchema = object({
  /** Also erases the text of the user's posts and reviews, which otherwise stay without an author. */
  shouldEraseText: boolean().required(),
});
export type AccountDeletionRequest = InferType<typeof accountDeletionSchema>;
