import { chunk, range } from 'es-toolkit';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { BREWERS } from '../../domain/brewing/brewers';
import { TASTE_TAGS } from '../../domain/recipes/types';
import { buildRecipe, buildRecipeBy, buildSteps } from '../support/buildRecipe';
import {
  buildWriteFields,
  createActor,
  getGuestFirestore,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';

const LARGEST_CONTENT = {
  visibility: 'public',
  title: 'x'.repeat(100),
  description: 'x'.repeat(2000),
  method: 'cezve',
  gear: BREWERS,
  grinder: 'x'.repeat(100),
  grindSize: 'coarse',
  grindSetting: 'x'.repeat(30),
  doseG: 1000,
  waterG: 20000,
  tasteTags: [...TASTE_TAGS],
  steps: range(30).map(() => ({
    text: `${'ž'.repeat(298)}\n!`,
    seconds: 86400,
    waterTargetG: 19999.5,
  })),
};

function createRecipe(firestore, recipe) {
  return setDoc(doc(firestore, 'recipes', recipe.id), {
    ...buildWriteFields(recipe),
    createdAt: serverTimestamp(),
  });
}

function updateRecipe(firestore, recipe, changes) {
  return updateDoc(
    doc(firestore, 'recipes', recipe.id),
    buildWriteFields(changes),
  );
}

function listFriendsOnlyRecipes(firestore, authorIds) {
  return getDocs(
    query(
      collection(firestore, 'recipes'),
      where('visibility', '==', 'friends'),
      where('authorId', 'in', authorIds),
    ),
  );
}

async function createActorWithFriends(friendIds) {
  const actor = await createActor();
  await seedDocument('friendLists', { id: actor.user.id, friendIds });
  return actor;
}

async function createVenueOwner() {
  const { user, firestore } = await createActor({ role: 'owner' });
  const venue = await seedDocument('venues', {
    id: `venue-${user.id}`,
    name: 'Test Roastery',
    ownerIds: [user.id],
  });
  return {
    user,
    firestore,
    byline: {
      venueId: venue.id,
      authorName: venue.name,
      authorType: 'roaster',
    },
  };
}

/** A stored pause makes the rules evaluate the most expressions. */
function seedRateLimitPause(user) {
  return seedDocument('postingPauses', {
    id: user.id,
    cause: 'rateLimit',
    endsAt: Date.now() + 600000,
  });
}

describe('reading', () => {
  it('allows a friend to read a friends-only recipe by id', async () => {
    const recipe = await seedDocument(
      'recipes',
      buildRecipe({ visibility: 'friends' }),
    );
    const { firestore } = await createActorWithFriends([recipe.authorId]);

    const snapshot = await getDoc(doc(firestore, 'recipes', recipe.id));

    expect(snapshot.exists()).toBe(true);
  });

  it.each([
    ['a friends-only recipe from a non-friend', 'friends', ['another-user']],
    ['a private recipe from a friend', 'private', ['author']],
  ])('hides %s', async (_title, visibility, friendIds) => {
    const recipe = await seedDocument(
      'recipes',
      buildRecipe({ authorId: 'author', visibility }),
    );
    const { firestore } = await createActorWithFriends(friendIds);

    await expect(
      getDoc(doc(firestore, 'recipes', recipe.id)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('hides a friends-only recipe from a guest', async () => {
    const recipe = await seedDocument(
      'recipes',
      buildRecipe({ visibility: 'friends' }),
    );

    await expect(
      getDoc(doc(getGuestFirestore(), 'recipes', recipe.id)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('serves queries for the recipes of 200 friends', async () => {
    const friendIds = range(200).map(index => `friend-${index}`);
    const { firestore } = await createActorWithFriends(friendIds);
    const authorIds = ['friend-0', 'friend-100', 'friend-199'];
    await Promise.all(
      authorIds.map(authorId =>
        seedDocument(
          'recipes',
          buildRecipe({ authorId, visibility: 'friends' }),
        ),
      ),
    );

    const results = await Promise.all(
      chunk(friendIds, 30).map(ids => listFriendsOnlyRecipes(firestore, ids)),
    );

    expect(
      results.flatMap(({ docs }) =>
        docs.map(snapshot => snapshot.get('authorId')),
      ),
    ).toEqual(authorIds);
  });

  it('rejects a friends-only query that includes a non-friend', async () => {
    const { firestore } = await createActorWithFriends(['friend']);

    await expect(
      listFriendsOnlyRecipes(firestore, ['friend', 'non-friend']),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("rejects a query for a friend's recipes of any visibility", async () => {
    const { firestore } = await createActorWithFriends(['friend']);

    const result = getDocs(
      query(
        collection(firestore, 'recipes'),
        where('authorId', '==', 'friend'),
      ),
    );

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('creating', () => {
  it('accepts a community recipe with an untimed step', async () => {
    const { user, firestore } = await createActor();

    await expect(
      createRecipe(firestore, buildRecipeBy(user, { steps: buildSteps([0]) })),
    ).resolves.toBeUndefined();
  });

  it("accepts a venue's recipe with every field at its limit", async () => {
    const { user, firestore, byline } = await createVenueOwner();
    await seedRateLimitPause(user);

    await expect(
      createRecipe(
        firestore,
        buildRecipeBy(user, { ...byline, ...LARGEST_CONTENT }),
      ),
    ).resolves.toBeUndefined();
  });

  it("rejects a recipe for another owner's venue", async () => {
    const { byline } = await createVenueOwner();
    const { user, firestore } = await createVenueOwner();

    await expect(
      createRecipe(firestore, buildRecipeBy(user, byline)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['the champion mark', { authorType: 'champion' }],
    ['the roaster mark without a venue', { authorType: 'roaster' }],
    ["another user's id", { authorId: 'another-user' }],
    ["another user's name", { authorName: 'Another User' }],
    ['search terms', { searchTerms: ['v60'] }],
    ['a title of 101 characters', { title: 'x'.repeat(101) }],
    ['a dose of 0', { doseG: 0 }],
    ['a dose as text', { doseG: '15' }],
    ['an unknown brewer', { gear: ['toaster'] }],
    ['two brewers in one element', { gear: ['v60,chemex'] }],
    ['an unknown taste tag', { tasteTags: ['salty'] }],
    ['an unknown visibility', { visibility: 'unlisted' }],
    ['no steps', { steps: [] }],
    ['31 steps', { steps: buildSteps(range(31)) }],
  ])('rejects %s', async (_title, overrides) => {
    const { user, firestore } = await createActor();

    await expect(
      createRecipe(firestore, buildRecipeBy(user, overrides)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    { text: '' },
    { text: 'x'.repeat(301) },
    { text: 5 },
    { seconds: 86401 },
    { seconds: -1 },
    { seconds: 1.5 },
    { seconds: '30' },
    { waterTargetG: 0 },
    { waterTargetG: 20001 },
    { unknownField: true },
  ])('rejects invalid 30th step number %#', async changes => {
    const { user, firestore } = await createActor();
    const steps = [
      ...buildSteps(range(29)),
      { ...buildSteps([30])[0], ...changes },
    ];

    await expect(
      createRecipe(firestore, buildRecipeBy(user, { steps })),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('updating and deleting', () => {
  it("allows the author to update a venue's champion recipe up to every limit", async () => {
    const { user, firestore, byline } = await createVenueOwner();
    await seedRateLimitPause(user);
    const recipe = await seedDocument(
      'recipes',
      buildRecipeBy(user, { ...byline, authorType: 'champion' }),
    );

    await expect(
      updateRecipe(firestore, recipe, LARGEST_CONTENT),
    ).resolves.toBeUndefined();
  });

  it('rejects a champion mark set by the author', async () => {
    const { user, firestore } = await createActor();
    const recipe = await seedDocument('recipes', buildRecipeBy(user));

    await expect(
      updateRecipe(firestore, recipe, { authorType: 'champion' }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('rejects an update by an author who no longer owns the venue', async () => {
    const { byline } = await createVenueOwner();
    const { user, firestore } = await createActor({ role: 'owner' });
    const recipe = await seedDocument('recipes', buildRecipeBy(user, byline));

    await expect(
      updateRecipe(firestore, recipe, { title: 'Changed' }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
