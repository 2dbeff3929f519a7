import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
