import { COMMUNITY_RECIPES } from '../../seed/recipes/communityRecipes';
import type { SeedContext } from '../../seed/seedContext';
import type { Scenario, ScenarioActions } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';

const login = 'regular-drinker';
const RECIPE_PATH = 'recipe/sweet-five-pour-v60';
const OWN_RECIPE_ID = 'marta-guji-v60';
const OWN_RECIPE_PATH = `recipe/${OWN_RECIPE_ID}`;

function seedHiddenRecipe({ now, writeDocuments }: SeedContext): Promise<void> {
  return writeDocuments(
    'recipes',
    COMMUNITY_RECIPES.filter(({ id }) => id === OWN_RECIPE_ID).map(recipe => ({
      ...recipe,
      visibility: 'private',
      visibilityBeforeHiding: 'public',
      createdAt: now,
    })),
  );
}

function openMenu({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('common:moreActions'));
}

async function requestDeletion(actions: ScenarioActions): Promise<void> {
  await openMenu(actions);
  await actions.pressText(actions.t('common:delete'));
}

export const scenarios: Scenario[] = [
  { name: 'recipes-list', path: 'recipes', login },
  ...buildReadScenarios({ name: 'recipes-list', path: 'recipes', login }),
  {
    name: 'recipes-list-no-gear',
    path: 'recipes',
    login: 'new-drinker',
    steps: ({ pressText, t }) => pressText(t('brewing:brewers.aeropress')),
  },
  {
    name: 'recipes-list-no-results',
    path: 'recipes',
    login,
    steps: ({ fillField, t }) => fillField(t('recipes:list.search'), 'moka'),
  },
  ...['own', 'shared'].flatMap((view): Scenario[] => {
    const name = `recipes-list-${view}`;
    const path = `recipes?view=${view}`;
    return [
      { name, path, login },
      { name: `${name}-empty`, path, login: 'new-drinker', seedSteps: [] },
      { name: `${name}-guest`, path },
    ];
  }),
  ...buildReadScenarios({
    name: 'recipes-list-own',
    path: 'recipes?view=own',
    login,
  }),
  { name: 'recipes-detail', path: RECIPE_PATH, login },
  ...buildReadScenarios({ name: 'recipes-detail', path: RECIPE_PATH }),
  { name: 'recipes-detail-steps', path: RECIPE_PATH, height: 1600 },
  {
    name: 'recipes-detail-scaled',
    path: OWN_RECIPE_PATH,
    login,
    height: 1500,
    steps: ({ fillField, t }) => fillField(t('recipes:fields.dose'), '18'),
  },
  {
    name: 'recipes-detail-unavailable',
    path: 'recipe/office-aeropress',
    login: 'new-drinker',
  },
  { name: 'recipes-detail-guest', path: 'recipe/office-aeropress' },
  {
    name: 'recipes-detail-hidden',
    path: OWN_RECIPE_PATH,
    login,
    seedSteps: [seedHiddenRecipe],
  },
  { name: 'recipes-detail-menu', path: RECIPE_PATH, login, steps: openMenu },
  {
    name: 'recipes-detail-share-private',
    path: 'recipe/marta-cold-concentrate',
    login,
    steps: ({ pressText, t }) => pressText(t('common:share')),
  },
  {
    name: 'recipes-detail-delete',
    path: OWN_RECIPE_PATH,
    login,
    steps: requestDeletion,
  },
  {
    name: 'recipes-detail-deleted',
    path: 'recipes?view=own',
    login,
    async steps(actions) {
      await actions.setConnection('offline');
      await actions.pressText('My Guji V60');
      await requestDeletion(actions);
      await actions.pressText(actions.t('common:delete'));
    },
  },
];
