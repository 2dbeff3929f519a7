import { useCallback, useState, type PropsWithChildren } from 'react';
import { TermSheet } from '../components/glossary/TermSheet';
import { GlossarySheetContext } from './GlossarySheetContext';

export function GlossarySheetProvider({ children }: PropsWithChildren) {
  const [sheet, setSheet] = useState<{ slug: string; isOpen: boolean }>();
  const openTerm = useCallback(
    (slug: string) => setSheet({ slug, isOpen: true }),
    [],
  );

  return (
    <GlossarySheetContext value={openTerm}>
      {children}
      {sheet && (
        <TermSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </GlossarySheetContext>
  );
}
