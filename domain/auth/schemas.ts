import { object, string, type InferType } from 'yup';
import {
  createEnumSchema,
  createTextSchema,
  emailSchema,
  REQUIRED_MESSAGE,
  timeZoneSchema,
} from '../shared/fieldSchemas';
import { LANGUAGES } from '../shared/languages';
import { MAX_DISPLAY_NAME_LENGTH } from '../shared/limits';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const displayNameSchema = object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
});

export const ensureUserSchema = displayNameSchema.shape({
  language: createEnumSchema(LANGUAGES),
  timeZone: timeZoneSchema,
});
export type EnsureUserRequest = InferType<typeof ensureUserSchema>;

export const emailAddressSchema = object({ email: emailSchema });

export const passwordSignInSchema = emailAddressSchema.shape({
  password: string().required(REQUIRED_MESSAGE),
});
export type PasswordCredentials = InferType<typeof passwordSignInSchema>;

export const signUpSchema = displayNameSchema.shape({
  email: emailSchema,
  password: string()
    .required(REQUIRED_MESSAGE)
    .min(MIN_PASSWORD_LENGTH, { code: 'tooShort', limit: MIN_PASSWORD_LENGTH })
    .max(MAX_PASSWORD_LENGTH, { code: 'tooLong', limit: MAX_PASSWORD_LENGTH }),
});
