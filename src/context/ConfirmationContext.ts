import { createContext, useContext } from 'react';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationController {
  /** Resolves to false when the user cancels or closes the sheet. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

export const ConfirmationContext = createContext<ConfirmationController | null>(
  null,
);

export function useConfirmation(): ConfirmationController {
  const controller = useContext(ConfirmationContext);
  if (!controller) {
    throw new Error(
      'useConfirmation requires a ConfirmationProvider ancestor.',
    );
  }
  return controller;
}
