import type { Coordinates } from '../../../domain/shared/coordinates';
import { useAppSelector } from '../../store/hooks';
import { selectLastCity } from '../../store/map/mapSlice';
import { usePosition } from '../device/usePosition';

/** Returns what "nearby" is measured from: the user's position or, without one, the map's last city. */
export function useReferencePosition(): Coordinates | null {
  const lastCity = useAppSelector(selectLastCity);
  return usePosition().position ?? lastCity;
}
