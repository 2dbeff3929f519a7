/**
 * Field schemas shared by forms and callables. A message is a `ValidationMessage`,
 * which the form translates; the `validation` namespace has one key per `code`.
 */
import { number, object, string } from 'yup';
import { formatDuration } from './formatDuration';
import { MAX_DURATION_S, MAX_ID_LENGTH } from './limits';
import { isValidTimeZone } from './localDate';
import { isAmbiguousDecimal, parseDecimal } from './parseDecimal';
import { parseDuration } from './parseDuration';

export type ValidationMessage = {
  /** A key of the `validation` namespace, or `<namespace>:<key>` for a feature's own message. */
  code: string;
  limit?: number | string;
};

export const REQUIRED_MESSAGE: ValidationMessage = { code: 'required' };

const MAX_EMAIL_LENGTH = 254;

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength: number) {
  return string()
    .trim()
    .max(maxLength, { code: 'tooLong', limit: maxLength })
    .default('');
}

export function createTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).required(REQUIRED_MESSAGE);
}

/** Accepts a number, or text that `parseText` reads. Blank text becomes null. */
function createParsedNumberSchema(
  parseText: (text: string) => number | undefined,
) {
  return number()
    .transform((value: unknown, input: unknown) => {
      if (typeof input !== 'string') {
        return value;
      }
      return input.trim() === '' ? null : (parseText(input) ?? NaN);
    })
    .nullable()
    .default(null);
}

export function createOptionalDecimalSchema(range: {
  min: number;
  max: number;
}) {
  return createParsedNumberSchema(parseDecimal)
    .typeError(({ originalValue }) => ({
      code: isAmbiguousDecimal(String(originalValue))
        ? 'ambiguousNumber'
        : 'invalidNumber',
    }))
    .min(range.min, { code: 'tooSmall', limit: range.min })
    .max(range.max, { code: 'tooLarge', limit: range.max });
}

export function createDecimalSchema(range: { min: number; max: number }) {
  return createOptionalDecimalSchema(range).required(REQUIRED_MESSAGE);
}

/** Whole seconds, from 1 to `maxSeconds`. */
export function createOptionalDurationSchema(
  maxSeconds: number = MAX_DURATION_S,
) {
  return createParsedNumberSchema(parseDuration)
    .typeError({ code: 'invalidDuration' })
    .integer({ code: 'invalidDuration' })
    .min(1, { code: 'tooSmall', limit: formatDuration(1) })
    .max(maxSeconds, { code: 'tooLarge', limit: formatDuration(maxSeconds) });
}

export function createEnumSchema<Value extends string>(
  values: readonly Value[],
) {
  return string<Value>()
    .oneOf(values, REQUIRED_MESSAGE)
    .required(REQUIRED_MESSAGE);
}

/** A Firestore document id; it cannot address another path or a reserved `__name__`. */
export const idSchema = string()
  .max(MAX_ID_LENGTH)
  .matches(/^(?!__)[\w-]+$/, { message: REQUIRED_MESSAGE })
  .required(REQUIRED_MESSAGE);

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .transform((value: unknown) =>
    typeof value === 'string' ? value.normalize('NFKC').toLowerCase() : value,
  )
  .email({ code: 'invalidEmail' });

export const timeZoneSchema = string()
  .max(MAX_ID_LENGTH)
  .required()
  .test('timeZone', 'timeZone must be an IANA time zone', isValidTimeZone);

export const coordinatesSchema = object({
  lat: number().min(-90).max(90).required(REQUIRED_MESSAGE),
  lon: number().min(-180).max(180).required(REQUIRED_MESSAGE),
});
