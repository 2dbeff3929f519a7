import { LANGUAGE_NAMES } from '../../../domain/shared/languages';
import type { Connection } from '../../preview/previewSettings';
import type { Scenario, ScenarioActions } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';

/** Opens the English editor of an entry, then runs `steps`. */
function buildEditorScenario(
  name: string,
  steps?: Scenario['steps'],
): Scenario {
  return {
    name,
    path: 'learn/bloom',
    login: 'curator',
    async steps(actions) {
      await actions.pressText(actions.t('glossary:editor.edit'));
      await actions.pressText(LANGUAGE_NAMES.en);
      await steps?.(actions);
    },
  };
}

function saveOnConnection(connection: Connection) {
  return async ({ setConnection, pressText, t }: ScenarioActions) => {
    await setConnection(connection);
    await pressText(t('common:save'));
  };
}

const editorScenarios: Scenario[] = [
  {
    name: 'glossary-editor-language',
    path: 'learn',
    login: 'curator',
    steps: ({ pressText, t }) => pressText(t('glossary:editor.add')),
  },
  {
    name: 'glossary-editor-invalid',
    path: 'learn',
    login: 'curator',
    async steps({ pressText, t }) {
      await pressText(t('glossary:editor.add'));
      await pressText(LANGUAGE_NAMES.en);
      await pressText(t('common:save'));
    },
  },
  buildEditorScenario('glossary-editor'),
  buildEditorScenario('glossary-editor-related', ({ pressText, t }) =>
    pressText(new RegExp(`^${t('glossary:related')}`)),
  ),
  buildEditorScenario('glossary-editor-saving', saveOnConnection('stalled')),
  {
    ...buildEditorScenario('glossary-editor-saved', saveOnConnection('online')),
    callableReplies: { saveGlossaryTerm: { result: null } },
  },
  buildEditorScenario('glossary-editor-offline', saveOnConnection('offline')),
  buildEditorScenario('glossary-editor-error', saveOnConnection('failing')),
  buildEditorScenario(
    'glossary-editor-discard',
    async ({ fillField, pressText, t }) => {
      await fillField(t('glossary:editor.title'), 'Blooming');
      await pressText(t('common:close'));
    },
  ),
];

export const scenarios: Scenario[] = [
  { name: 'glossary-overview', path: 'learn', connection: 'offline' },
  { name: 'glossary-list', path: 'learn', height: 2400 },
  {
    name: 'glossary-category',
    path: 'learn',
    steps: ({ pressText, t }) => pressText(t('glossary:categories.equipment')),
  },
  {
    name: 'glossary-search',
    path: 'learn',
    steps: ({ fillField, t }) =>
      fillField(t('glossary:searchPlaceholder'), 'espresso'),
  },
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
  ...buildReadScenarios({
    name: 'glossary-beans',
    path: 'learn/light-roast',
  }),
  {
    name: 'glossary-beans-first-launch-offline',
    path: 'learn/light-roast',
    connection: 'offline',
  },
  { name: 'glossary-missing', path: 'learn/unknown-term' },
  ...buildReadScenarios({
    name: 'glossary-missing',
    path: 'learn/unknown-term',
  }),
  { name: 'glossary-entry', path: 'learn/aeropress' },
  {
    name: 'glossary-sheet',
    path: 'bean/guji-hambela',
    steps: ({ pressText, t }) => pressText(t('beans:processes.natural')),
  },
  ...editorScenarios,
];
