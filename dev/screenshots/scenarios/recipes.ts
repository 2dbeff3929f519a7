import type { Scenario, ScenarioActions } from '../scenario';

const login = 'regular-drinker';
const RECIPE_PATH = 'recipe/sweet-five-pour-v60';

async function playToSecondStep({
  pressText,
  t,
}: ScenarioActions): Promise<void> {
  await pressText(t('recipes:detail.start'));
  await pressText(t('recipes:player.start'));
  await pressText(t('recipes:player.skip'));
}

export const scenarios: Scenario[] = [
  { name: 'recipes-list', path: 'recipes', login },
  {
    name: 'recipes-list-no-gear',
    path: 'recipes',
    login: 'new-drinker',
    steps: ({ pressText, t }) => pressText(t('brewing:brewers.aeropress')),
  },
  { name: 'recipes-list-own', path: 'recipes?view=own', login },
  {
    name: 'recipes-list-empty',
    path: 'recipes?view=own',
    login: 'new-drinker',
  },
  { name: 'recipes-list-guest', path: 'recipes?view=shared' },
  { name: 'recipes-list-offline', path: 'recipes', connection: 'offline' },
  {
    name: 'recipes-list-no-results',
    path: 'recipes',
    login,
    steps: ({ fillField, t }) => fillField(t('recipes:list.search'), 'moka'),
  },
  { name: 'recipes-gear', path: 'gear', login },
  {
    name: 'recipes-gear-grinders',
    path: 'gear',
    login,
    steps: ({ pressText }) => pressText('Comandante C40'),
  },
  { name: 'recipes-detail', path: RECIPE_PATH, login },
  { name: 'recipes-detail-steps', path: RECIPE_PATH, height: 1600 },
  {
    name: 'recipes-detail-scaled',
    path: 'recipe/marta-guji-v60',
    login,
    height: 1500,
    steps: ({ fillField, t }) => fillField(t('recipes:fields.dose'), '18'),
  },
  {
    name: 'recipes-detail-unavailable',
    path: 'recipe/office-aeropress',
    login: 'new-drinker',
  },
  { name: 'recipes-detail-loading', path: RECIPE_PATH, connection: 'stalled' },
  { name: 'recipes-detail-error', path: RECIPE_PATH, connection: 'failing' },
  {
    name: 'recipes-editor',
    path: 'recipe-editor?recipeId=marta-guji-v60',
    login,
    height: 2700,
  },
  {
    name: 'recipes-editor-invalid',
    path: 'recipe-editor?venueId=lantern-room',
    login: 'venue-owner',
    height: 1300,
    steps: ({ pressText, t }) => pressText(t('recipes:editor.publish')),
  },
  { name: 'recipes-player', path: RECIPE_PATH, steps: playToSecondStep },
  {
    name: 'recipes-player-untimed',
    path: 'recipe/starter-everydayV60',
    permissions: { notifications: 'undetermined' },
    steps: ({ pressText, t }) => pressText(t('recipes:detail.start')),
  },
  {
    name: 'recipes-player-finished',
    path: RECIPE_PATH,
    async steps(actions) {
      await playToSecondStep(actions);
      for (let skipCount = 0; skipCount < 4; skipCount++) {
        await actions.pressText(actions.t('recipes:player.skip'));
      }
    },
  },
  {
    name: 'recipes-player-paused',
    path: RECIPE_PATH,
    async steps(actions) {
      await playToSecondStep(actions);
      await actions.pressText(actions.t('recipes:player.pause'));
    },
  },
  {
    name: 'recipes-player-small',
    path: RECIPE_PATH,
    height: 667,
    steps: playToSecondStep,
  },
  { name: 'recipes-player-empty', path: 'brewing' },
  {
    name: 'recipes-player-stop',
    path: RECIPE_PATH,
    async steps(actions) {
      await playToSecondStep(actions);
      await actions.pressText(actions.t('recipes:player.stop'));
    },
  },
  {
    name: 'recipes-detail-delete',
    path: 'recipe/marta-guji-v60',
    login,
    async steps({ pressText, t }) {
      await pressText(t('common:moreActions'));
      await pressText(t('common:delete'));
    },
  },
];
