import type { Scenario } from '../scenario';
import { buildQueuedFormScenarios } from '../stateScenarios';

const login = 'regular-drinker';
const EDITOR_PATH = 'recipe-editor?recipeId=marta-guji-v60';

export const scenarios: Scenario[] = [
  { name: 'recipes-editor', path: EDITOR_PATH, login, height: 2700 },
  {
    name: 'recipes-editor-loading',
    path: EDITOR_PATH,
    login,
    connection: 'stalled',
  },
  {
    name: 'recipes-editor-error',
    path: EDITOR_PATH,
    login,
    connection: 'failing',
  },
  {
    name: 'recipes-editor-invalid',
    path: 'recipe-editor?venueId=lantern-room',
    login: 'venue-owner',
    height: 1300,
    steps: ({ pressText, t }) => pressText(t('recipes:editor.publish')),
  },
  {
    name: 'recipes-editor-step-removed',
    path: EDITOR_PATH,
    login,
    steps: ({ pressText, t }) =>
      pressText(t('recipes:editor.removeStep', { step: 2 })),
  },
  ...buildQueuedFormScenarios({
    name: 'recipes-editor',
    path: 'recipe-editor?templateId=starter-everydayV60',
    login,
    steps: ({ fillField, t }) =>
      fillField(t('recipes:fields.title'), 'Weekday V60'),
    submitKey: 'recipes:editor.save',
    leaveKey: 'common:close',
  }),
  { name: 'recipes-gear', path: 'gear', login },
  { name: 'recipes-gear-guest', path: 'gear' },
  { name: 'recipes-gear-loading', path: 'gear', login, connection: 'stalled' },
  { name: 'recipes-gear-error', path: 'gear', login, connection: 'failing' },
  {
    name: 'recipes-gear-grinders',
    path: 'gear',
    login,
    steps: ({ pressText }) => pressText('Comandante C40'),
  },
  ...buildQueuedFormScenarios({
    name: 'recipes-gear',
    path: 'recipes',
    login,
    async steps({ pressText, t }) {
      await pressText(t('recipes:filters.editGear'));
      await pressText(t('brewing:brewers.chemex'));
    },
    submitKey: 'recipes:gear.save',
    leaveKey: 'common:back',
  }),
];
