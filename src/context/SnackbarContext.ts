import { createContext, useContext, useEffect } from 'react';

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarController {
  /** Replaces the visible snackbar, if any. */
  showSnackbar: (options: SnackbarOptions) => void;
  /** Keeps snackbars above `offset` until the returned function is called. */
  registerOffset: (offset: number) => () => void;
}

export const SnackbarContext = createContext<SnackbarController | null>(null);

export function useSnackbar(): Pick<SnackbarController, 'showSnackbar'> {
  const controller = useContext(SnackbarContext);
  if (!controller) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  }
  return controller;
}

/** Keeps snackbars at least `offset` points above the bottom of the window. */
export function useSnackbarOffset(offset: number) {
  const controller = useContext(SnackbarContext);

  useEffect(
    () => (offset > 0 ? controller?.registerOffset(offset) : undefined),
    [controller, offset],
  );
}
