import { useTranslation } from 'react-i18next';
import type { AnyBean } from '../../../domain/beans/types';
import { listBeanSlugs } from '../../../domain/glossary/termUsage';
import { useOpenTerm } from '../../context/GlossarySheetContext';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import { TermChips } from './TermChips';

export function BeanTerms({ bean }: { bean: AnyBean }) {
  const { t } = useTranslation('glossary');
  const { findTerms, listEntries } = useGlossary();
  const openTerm = useOpenTerm();
  return (
    <TermChips
      title={t('aboutBean')}
      entries={listEntries(listBeanSlugs(bean, findTerms))}
      onSelect={openTerm}
    />
  );
}
