import { useCallback, useState } from 'react';
import { useIsOnline } from '../device/useIsOnline';

export type TileProblem = 'offline' | 'failed';

/** Switches to the list when tiles cannot load. The user can still return to the map. */
export function useMapMode(isFocused: boolean) {
  const isOnline = useIsOnline();
  const [hasTileError, setHasTileError] = useState(false);
  const onlineProblem = hasTileError ? 'failed' : undefined;
  const tileProblem: TileProblem | undefined = isOnline
    ? onlineProblem
    : 'offline';
  const [isListChosen, setIsListChosen] = useState(false);
  const [ignoredProblem, setIgnoredProblem] = useState<TileProblem>();
  const handleTileError = useCallback(() => setHasTileError(true), []);

  return {
    tileProblem,
    isListVisible:
      isListChosen ||
      (tileProblem !== undefined && tileProblem !== ignoredProblem),
    /** Undefined while the map is offline or hidden, which suspends its load timeout. */
    onTileError: isOnline && isFocused ? handleTileError : undefined,
    showList: () => setIsListChosen(true),
    showMap() {
      setIsListChosen(false);
      setHasTileError(false);
      setIgnoredProblem(tileProblem);
    },
  };
}
