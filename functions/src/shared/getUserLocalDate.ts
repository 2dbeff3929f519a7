import type { User } from '../../../domain/auth/types';
import {
  getLocalDate,
  isValidTimeZone,
  type LocalDate,
} from '../../../domain/shared/localDate';

/** Falls back to UTC, because the security rules cannot check that `timeZone` names a real zone. */
export function getUserLocalDate(
  { timeZone }: User,
  timeMs: number,
): LocalDate {
  return getLocalDate(timeMs, isValidTimeZone(timeZone) ? timeZone : 'UTC');
}
