import { assertSucceeds } from '@firebase/rules-unit-testing';
import { millisecondsInDay } from 'date-fns/constants';
import { serverTimestamp } from 'firebase/firestore';
import type { RecipeVisibility } from '../../domain/recipes/types';
import type { PostingPause } from '../../domain/threads/types';
import { buildRecipe, buildRecipeBy } from '../support/buildRecipe';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import type { Actor } from '../support/threadActors';
import { buildReport } from '../support/threadBuilders';

function createDocument(
  { firestore }: Actor,
  collection: string,
  document: { id: string },
): Promise<void> {
  return firestore
    .doc(`${collection}/${document.id}`)
    .set({ ...buildWriteFields(document), createdAt: serverTimestamp() });
}

describe('a recipe report', () => {
  async function reportRecipe(
    visibility: RecipeVisibility,
    friendIds: string[],
  ): Promise<void> {
    const reporter = await createActor();
    await seedDocument('friendLists', { id: reporter.user.id, friendIds });
    const recipe = await seedDocument(
      'recipes',
      buildRecipe({ authorId: 'author', visibility }),
    );
    return createDocument(
      reporter,
      'reports',
      buildReport({
        userId: reporter.user.id,
        contentKind: 'recipe',
        contentId: recipe.id,
      }),
    );
  }

  it.each<[string, RecipeVisibility, string[]]>([
    ['a public recipe', 'public', []],
    ["a friend's friends-only recipe", 'friends', ['author']],
  ])('is accepted for %s', async (_title, visibility, friendIds) => {
    await assertSucceeds(reportRecipe(visibility, friendIds));
  });

  it.each<[string, RecipeVisibility, string[]]>([
    ['a private recipe', 'private', ['author']],
    ["a stranger's friends-only recipe", 'friends', []],
  ])('is refused for %s', async (_title, visibility, friendIds) => {
    await expect(reportRecipe(visibility, friendIds)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});

describe('a paused author', () => {
  async function createPausedAuthor(
    overrides: Partial<PostingPause> = {},
  ): Promise<Actor> {
    const author = await createActor();
    await seedDocument('postingPauses', {
      id: author.user.id,
      cause: 'curator',
      endsAt: Date.now() + millisecondsInDay,
      ...overrides,
    });
    return author;
  }

  function createRecipe(author: Actor, visibility: RecipeVisibility) {
    const recipe = buildRecipeBy(author.user, { visibility });
    return createDocument(author, 'recipes', recipe);
  }

  it.each(['public', 'friends'] as const)(
    'cannot create a recipe with the visibility %s',
    async visibility => {
      await expect(
        createRecipe(await createPausedAuthor(), visibility),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  it('cannot publish a private recipe', async () => {
    const { user, firestore } = await createPausedAuthor();
    const { id } = await seedDocument('recipes', buildRecipeBy(user));

    const result = firestore
      .doc(`recipes/${id}`)
      .update(buildWriteFields({ visibility: 'public' }));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('can create a private recipe', async () => {
    await assertSucceeds(createRecipe(await createPausedAuthor(), 'private'));
  });

  it.each<[string, Partial<PostingPause>]>([
    ['after the pause', { endsAt: 0 }],
    ["during a rate limit's pause", { cause: 'rateLimit' }],
  ])('can publish %s', async (_title, pause) => {
    await assertSucceeds(
      createRecipe(await createPausedAuthor(pause), 'public'),
    );
  });
});
