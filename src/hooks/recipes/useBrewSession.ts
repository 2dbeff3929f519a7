import type { BrewSession } from '../../../domain/recipes/brewSession';
import { useAppSelector } from '../../store/hooks';
import { selectBrewSession } from '../../store/recipes/playerSlice';

export function useBrewSession(): BrewSession | null {
  return useAppSelector(selectBrewSession);
}
