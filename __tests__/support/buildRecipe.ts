import { randomUUID } from 'node:crypto';
import type { User } from '../../domain/auth/types';
import type { Recipe, RecipeStep } from '../../domain/recipes/types';

export function buildSteps(durationsS: number[]): RecipeStep[] {
  return durationsS.map((seconds, index) => ({
    text: `Instruction ${index + 1}`,
    seconds,
    waterTargetG: null,
  }));
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  const id = randomUUID();
  return {
    id,
    authorId: 'author',
    authorName: 'Alex Doe',
    authorType: 'community',
    venueId: null,
    title: `Recipe ${id.slice(0, 8)}`,
    description: '',
    method: 'v60',
    gear: [],
    grinder: null,
    grindSize: null,
    grindSetting: '',
    doseG: 15,
    waterG: 250,
    waterTemperatureC: 94,
    steps: buildSteps([30, 30, 60]),
    tasteTags: [],
    visibility: 'private',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildRecipeBy(
  author: User,
  overrides: Partial<Recipe> = {},
): Recipe {
  return buildRecipe({
    authorId: author.id,
    authorName: author.displayName,
    ...overrides,
  });
}
