import type { Language } from '../../../domain/shared/languages';
import { EduScreen } from '../../screens/glossary/EduScreen';
import { GlossaryEditorScreen } from '../../screens/glossary/GlossaryEditorScreen';
import { GlossaryTermScreen } from '../../screens/glossary/GlossaryTermScreen';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type GlossaryParamList = {
  Edu: undefined;
  GlossaryTerm: { slug: string };
  GlossaryEditor: { slug?: string; language: Language };
};

export const glossaryRoutes: RouteTable<GlossaryParamList> = {
  Edu: { getComponent: () => EduScreen, path: 'learn' },
  GlossaryTerm: { getComponent: () => GlossaryTermScreen, path: 'learn/:slug' },
  GlossaryEditor: {
    getComponent: () => GlossaryEditorScreen,
    options: MODAL_OPTIONS,
  },
};
