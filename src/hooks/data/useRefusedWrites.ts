import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectRefusedWrites,
  type QueuedWrite,
} from '../../store/writeQueue/writeQueueSlice';
import { removeQueuedWrites } from '../../store/writeQueue/writeStorage';
import { useAction } from '../useAction';

export function useRefusedWrites() {
  const { share } = useServices();
  const dispatch = useAppDispatch();
  const writes = useAppSelector(selectRefusedWrites);
  const removeAction = useAction((write: QueuedWrite) =>
    dispatch(removeQueuedWrites([write])),
  );
  const shareAction = useAction((message: string) =>
    share.shareText({ message }),
  );
  return { writes, removeWrite: removeAction.run, shareText: shareAction.run };
}
