import { createContext, useContext } from 'react';

type OpenTerm = (slug: string) => void;

export const GlossarySheetContext = createContext<OpenTerm | null>(null);

/** Returns a function that shows a term in a sheet, over the current screen. */
export function useOpenTerm(): OpenTerm {
  const openTerm = useContext(GlossarySheetContext);
  if (!openTerm) {
    throw new Error('useOpenTerm requires a GlossarySheetProvider');
  }
  return openTerm;
}
