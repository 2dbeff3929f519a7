import { mapValues } from 'es-toolkit';
import { BREW_METHODS } from '../../../domain/brewing/brewMethods';
import { filterRecipes } from '../../../domain/recipes/filterRecipes';
import {
  getScalableDoseRange,
  scaleRecipe,
} from '../../../domain/recipes/recipeAmounts';
import { recipeContentSchema } from '../../../domain/recipes/recipeSchema';
import {
  buildSearchTerms,
  selectSearchTerm,
} from '../../../domain/recipes/searchTerms';
import { buildStarterRecipes } from '../../../domain/recipes/starterRecipes';
import starterTexts from '../../../src/i18n/locales/en/starterRecipes.json';
import { buildRecipe } from '../../support/buildRecipe';

const NO_CRITERIA = { gear: null, grinder: null, taste: null };
const BRIGHT_TASTE = { acidity: 5, body: 2, sweetness: 4, roast: 'light' };

describe('scaling', () => {
  it('scales only the dose, water and water targets', () => {
    const bloom = { text: 'Pour 50 g', seconds: 30, waterTargetG: 50 };
    const drain = { text: 'Drain', seconds: 60, waterTargetG: null };
    const recipe = buildRecipe({
      doseG: 15,
      waterG: 250,
      steps: [bloom, drain],
    });

    expect(scaleRecipe(recipe, 18)).toEqual({
      ...recipe,
      doseG: 18,
      waterG: 300,
      steps: [{ ...bloom, waterTargetG: 60 }, drain],
    });
  });

  it.each([
    [
      { doseG: 18, waterG: 36 },
      { min: 0.5, max: 1000 },
    ],
    [
      { doseG: 10, waterG: 250 },
      { min: 0.1, max: 800 },
    ],
  ])('keeps the water of %j within its limits', (amounts, expectedRange) => {
    expect(getScalableDoseRange(amounts)).toEqual(expectedRange);
  });
});

describe('filtering', () => {
  it.each([
    [{ method: 'v60' }, { gear: ['origami'] }, 1],
    [{ method: 'v60' }, { gear: ['mokaPot'] }, 0],
    [{ method: 'v60', gear: ['harioSwitch'] }, { gear: ['v60'] }, 0],
    [{ method: 'v60', gear: ['origami', 'v60'] }, { gear: ['v60'] }, 1],
    [{ grinder: null }, { grinder: 'DF64' }, 1],
    [{ grinder: 'Mahlkönig EK43' }, { grinder: 'mahlkonig ek 43' }, 1],
    [{ grinder: 'Niche Zero' }, { grinder: 'DF64' }, 0],
    [{ tasteTags: [] }, { taste: BRIGHT_TASTE }, 1],
    [
      { tasteTags: ['mellow', 'darkRoast', 'sweet'] },
      { taste: BRIGHT_TASTE },
      0,
    ],
    [{ tasteTags: ['mellow'], grinder: 'DF64', gear: ['origami'] }, {}, 1],
  ])(
    'filters a recipe with %j by %j to %i results',
    (fields, criteria, expectedCount) => {
      expect(
        filterRecipes([buildRecipe(fields)], { ...NO_CRITERIA, ...criteria }),
      ).toHaveLength(expectedCount);
    },
  );

  it('orders by taste score, then by author type', () => {
    const community = buildRecipe();
    const champion = buildRecipe({ authorType: 'champion' });
    const brightCommunity = buildRecipe({ tasteTags: ['bright'] });

    const result = filterRecipes([community, champion, brightCommunity], {
      ...NO_CRITERIA,
      taste: BRIGHT_TASTE,
    });

    expect(result).toEqual([brightCommunity, champion, community]);
  });
});

describe('search terms', () => {
  it.each(['POUR', 'zlaty', 'a competition-style', 'nováková'])(
    'indexes a term for the search %j',
    searchText => {
      const terms = buildSearchTerms({
        title: 'Zlatý five-pour competition V60',
        authorName: 'Jana Novakova',
      });

      expect(terms).toContain(selectSearchTerm(searchText));
    },
  );

  it('selects no term for a single character', () => {
    expect(selectSearchTerm(' v ')).toBeNull();
  });
});

describe('schema', () => {
  it('reads typed amounts and treats a blank time as untimed', () => {
    const steps = [
      { text: ' Rinse ', seconds: '', waterTargetG: '' },
      { text: 'Pour', seconds: '2:30', waterTargetG: '250 g' },
    ];

    expect(
      recipeContentSchema.validateSync(buildRecipe({ doseG: '18,5', steps })),
    ).toMatchObject({
      doseG: 18.5,
      steps: [
        { text: 'Rinse', seconds: 0, waterTargetG: null },
        { text: 'Pour', seconds: 150, waterTargetG: 250 },
      ],
    });
  });

  it.each([
    [[100, 50], 'targetDecreases'],
    [[100, 251], 'targetAboveWater'],
  ])('rejects the water targets %j with %s', async (targetsG, expectedCode) => {
    const steps = targetsG.map(waterTargetG => ({
      text: 'Pour',
      seconds: 30,
      waterTargetG,
    }));

    await expect(
      recipeContentSchema.validate(buildRecipe({ waterG: 250, steps })),
    ).rejects.toMatchObject({
      path: 'steps[1].waterTargetG',
      message: { code: `recipes:validation.${expectedCode}` },
    });
  });
});

describe('starter recipes', () => {
  const starterRecipes = buildStarterRecipes(key => starterTexts[key]);

  it('cover every brew method', () => {
    expect(new Set(starterRecipes.map(recipe => recipe.method))).toEqual(
      new Set(BREW_METHODS),
    );
  });

  it('satisfy the recipe schema', () => {
    expect(
      starterRecipes.filter(recipe => !recipeContentSchema.isValidSync(recipe)),
    ).toEqual([]);
  });

  it('use every step text, in order', () => {
    const expectedTexts = Object.values(
      mapValues(starterTexts, text => Object.values(text.steps)),
    );

    expect(
      starterRecipes.map(recipe => recipe.steps.map(step => step.text)),
    ).toEqual(expectedTexts);
  });
});
