import { CuratorGate } from '../../components/curation/CuratorGate';
import { TermForm } from '../../components/glossary/TermForm';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import type { ScreenProps } from '../../navigation/types';

export function GlossaryEditorScreen({ route }: ScreenProps<'GlossaryEditor'>) {
  const { slug, language } = route.params;
  const { entriesBySlug } = useGlossary(language);
  return (
    <CuratorGate>
      <TermForm
        entry={slug ? entriesBySlug.get(slug) : undefined}
        language={language}
      />
    </CuratorGate>
  );
}
