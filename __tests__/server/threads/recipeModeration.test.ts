import type { Recipe } from '../../../domain/recipes/types';
import { canOpenContent } from '../../../domain/threads/moderation';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { buildRecipe, buildSteps } from '../../support/buildRecipe';
import { createId, storeDocument } from '../../support/database';
import { decideCase, fileReport } from '../../support/moderationFactories';

async function createReportedRecipe(overrides: Partial<Recipe> = {}) {
  const recipe = await storeDocument(
    'recipes',
    buildRecipe({
      authorId: createId('author'),
      visibility: 'friends',
      ...overrides,
    }),
  );
  const caseId = await fileReport({
    contentKind: 'recipe',
    contentId: recipe.id,
  });
  return { recipe, caseId, recipePath: `recipes/${recipe.id}` };
}

it("opens a case with all of the recipe's text", async () => {
  const { recipe, caseId } = await createReportedRecipe({
    description: 'Visit my shop',
    grinder: 'Any',
    steps: buildSteps([30, 30]),
  });

  expect(await findDocument(`moderationCases/${caseId}`)).toMatchObject({
    status: 'open',
    title: recipe.title,
    authorId: recipe.authorId,
    body: 'Visit my shop\nAny\n1. Instruction 1\n2. Instruction 2',
  });
});

it.each([
  ['public', true],
  ['friends', false],
] as const)(
  'for the visibility %s, canOpenContent is %p',
  async (visibility, expectedResult) => {
    const { caseId } = await createReportedRecipe({ visibility });

    const moderationCase = await findDocument(`moderationCases/${caseId}`);

    expect(canOpenContent(moderationCase)).toBe(expectedResult);
  },
);

it('opens no case for a recipe that has become private', async () => {
  const { caseId } = await createReportedRecipe({ visibility: 'private' });

  expect(await findDocument(`moderationCases/${caseId}`)).toBeUndefined();
});

it('hides a recipe by making it private', async () => {
  const { caseId, recipePath } = await createReportedRecipe();

  await decideCase(caseId, 'hide');

  expect(await findDocument(recipePath)).toMatchObject({
    visibility: 'private',
    visibilityBeforeHiding: 'friends',
  });
});

it('restores the visibility that the author chose', async () => {
  const { caseId, recipePath } = await createReportedRecipe();
  await decideCase(caseId, 'hide');

  await decideCase(caseId, 'restore');

  const recipe = await findDocument(recipePath);
  expect(recipe).toMatchObject({ visibility: 'friends' });
  expect(recipe).not.toHaveProperty('visibilityBeforeHiding');
});

it('closes the case of a recipe that its author has deleted', async () => {
  const { caseId, recipePath } = await createReportedRecipe();
  await firestore.doc(recipePath).delete();

  await decideCase(caseId, 'hide');

  expect(await findDocument(`moderationCases/${caseId}`)).toMatchObject({
    status: 'hidden',
  });
});
