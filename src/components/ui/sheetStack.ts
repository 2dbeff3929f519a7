import { useSyncExternalStore } from 'react';
import { createEmitter } from '../../utils/createEmitter';

const changes = createEmitter<void>();
let sheetIds: string[] = [];

/** Puts `sheetId` on top of the stack and returns a function that removes it. */
export function pushSheet(sheetId: string): () => void {
  sheetIds = [...sheetIds, sheetId];
  changes.emit();
  return () => {
    sheetIds = sheetIds.filter(id => id !== sheetId);
    changes.emit();
  };
}

export function useTopSheetId(): string | undefined {
  return useSyncExternalStore(changes.subscribe, () => sheetIds.at(-1));
}

/** Returns view props that hide content behind a sheet from TalkBack, which ignores `accessibilityViewIsModal`. */
export function useBehindSheetProps() {
  const isBehindSheet = useTopSheetId() !== undefined;

  return {
    collapsable: false,
    importantForAccessibility: isBehindSheet ? 'no-hide-descendants' : 'auto',
  } as const;
}
