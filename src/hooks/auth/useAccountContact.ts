import { selectAccount } from '../../store/auth/sessionSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns the signed-in user's e-mail address or phone number. */
export function useAccountContact(): string | undefined {
  return useAppSelector(selectAccount)?.contact ?? undefined;
}
