import { boolean, object, type InferType } from 'yup';
import {
  createEnumSchema,
  createTextSchema,
  idSchema,
  REQUIRED_MESSAGE,
} from '../shared/fieldSchemas';
import { MAX_BODY_LENGTH } from '../shared/limits';
import { MODERATION_ACTIONS } from './reportTypes';

/** Any character but white space, zero-width and direction marks, and blank filler glyphs. */
const VISIBLE_CHARACTER =
  /[^\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164]/;

export const postBodySchema = createTextSchema(MAX_BODY_LENGTH).matches(
  VISIBLE_CHARACTER,
  {
    message: REQUIRED_MESSAGE,
  },
);

export const setPostWaitingSchema = object({
  postId: idSchema,
  isWaiting: boolean().required(),
});
export type SetPostWaitingRequest = InferType<typeof setPostWaitingSchema>;

export const moderateContentSchema = object({
  caseId: idSchema,
  action: createEnumSchema(MODERATION_ACTIONS),
});
export type ModerateContentRequest = InferType<typeof moderateContentSchema>;
