import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import { lazy, object, string, type InferType } from 'yup';
import {
  createEnumSchema,
  emailSchema,
  idSchema,
  REQUIRED_MESSAGE,
} from '../shared/fieldSchemas';
import { LANGUAGES } from '../shared/languages';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export type CodeChannel = 'email' | 'phone';

/** Parses a phone number to E.164. A number without a country code needs `defaultCountry`. */
export function createPhoneNumberSchema(defaultCountry?: string) {
  function parseNumber(text: string) {
    return parsePhoneNumberFromString(
      text.normalize('NFKC'),
      defaultCountry as CountryCode | undefined,
    );
  }
  return string()
    .transform((value: unknown) =>
      typeof value === 'string'
        ? (parseNumber(value)?.number ?? value.trim())
        : value,
    )
    .required(REQUIRED_MESSAGE)
    .test(
      'phoneNumber',
      { code: 'invalidPhoneNumber' },
      value => !value || parseNumber(value)?.isValid() === true,
    );
}

/** Returns the channel of a normalized e-mail address or E.164 number. */
export function getCodeChannel(recipient: string): CodeChannel {
  return recipient.includes('@') ? 'email' : 'phone';
}

const recipientSchema = lazy(recipient =>
  getCodeChannel(String(recipient)) === 'email'
    ? emailSchema
    : createPhoneNumberSchema(),
);

export const codeRequestSchema = object({
  recipient: recipientSchema,
  language: createEnumSchema(LANGUAGES),
});
export type CodeRequest = InferType<typeof codeRequestSchema>;

/** Returns the code's digits from typed or pasted text, such as `123 456` or the whole message. */
export function extractSignInCode(text: string): string {
  const compactText = text.normalize('NFKC').replace(/[\s-]/g, '');
  const [code] =
    compactText.match(new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`)) ?? [];
  return code ?? compactText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export const codeVerificationSchema = object({
  recipient: recipientSchema,
  requestId: idSchema,
  code: string().length(SIGN_IN_CODE_LENGTH).required(),
});
export type CodeVerification = InferType<typeof codeVerificationSchema>;

/** `passwordRevoked`: the address belonged to a password account that had never been verified. */
export type CodeSignInOutcome =
  'existingAccount' | 'newAccount' | 'passwordRevoked';

export interface CodeSignInResult {
  customToken: string;
  outcome: CodeSignInOutcome;
}
