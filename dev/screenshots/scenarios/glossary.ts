import { LANGUAGE_NAMES } from '../../../domain/shared/languages';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'glossary-overview', path: 'learn', connection: 'offline' },
  { name: 'glossary-list', path: 'learn', height: 2400 },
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
  {
    name: 'glossary-beans-loading',
    path: 'learn/light-roast',
    connection: 'stalled',
  },
  {
    name: 'glossary-beans-error',
    path: 'learn/light-roast',
    connection: 'failing',
  },
  { name: 'glossary-missing', path: 'learn/unknown-term' },
  { name: 'glossary-entry', path: 'learn/aeropress' },
  {
    name: 'glossary-sheet',
    path: 'bean/guji-hambela',
    steps: ({ pressText, t }) => pressText(t('beans:processes.natural')),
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
