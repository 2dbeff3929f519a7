import { millisecondsInMinute } from 'date-fns/constants';
import { object, string } from 'yup';
import { REQUIRED_MESSAGE } from '../shared/fieldSchemas';

export const FRIEND_CODE_LIFETIME_MS = 10 * millisecondsInMinute;
export const FRIEND_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easily confused. */
export const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function normalizeFriendCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-–—]/g, '');
}

/** Splits `code` into two groups for display. */
export function formatFriendCode(code: string): string {
  return `${code.slice(0, FRIEND_CODE_LENGTH / 2)} ${code.slice(FRIEND_CODE_LENGTH / 2)}`;
}

export const friendCodeSchema = object({
  code: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? normalizeFriendCode(value) : value,
    )
    .required(REQUIRED_MESSAGE)
    .matches(new RegExp(`^[A-Z0-9]{${FRIEND_CODE_LENGTH}}$`), {
      message: {
        code: 'friends:validation.codeFormat',
        limit: FRIEND_CODE_LENGTH,
      },
      excludeEmptyString: true,
    }),
});
