import { LANGUAGE_NAMES } from '../../../domain/shared/languages';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'glossary-overview', path: 'learn', connection: 'offline' },
  {
    name: 'glossary-no-results',
    path: 'learn',
    steps: ({ fillField, t }) =>
      fillField(t('glossary:searchPlaceholder'), 'xylophone'),
  },
  {
    name: 'glossary-article',
    path: 'learn/anaerobic',
    login: 'regular-drinker',
    height: 1500,
  },
  { name: 'glossary-entry', path: 'learn/aeropress' },
  {
    name: 'glossary-sheet',
    path: 'bean/guji-hambela',
    steps: ({ pressText, t }) => pressText(t('glossaryEntries:natural.title')),
  },
  {
    name: 'glossary-editor',
    path: 'learn/bloom',
    login: 'curator',
    async steps({ pressText, t }) {
      await pressText(t('glossary:editor.edit'));
      await pressText(LANGUAGE_NAMES.en);
    },
  },
];
