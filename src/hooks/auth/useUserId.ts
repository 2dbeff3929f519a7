import { selectUserId } from '../../store/auth/sessionSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns null for a guest. */
export function useUserId(): string | null {
  return useAppSelector(selectUserId);
}
