import { useAppSelector } from '../../store/hooks';
import {
  selectRefusedWrites,
  type QueuedWrite,
} from '../../store/writeQueue/writeQueueSlice';

/** Returns the user's writes that the server refused, oldest first. */
export function useRefusedWrites(): QueuedWrite[] {
  return useAppSelector(selectRefusedWrites);
}
