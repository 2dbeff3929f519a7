import type { Brewer } from '../brewing/brewers';
import type { BrewMethod } from '../brewing/brewMethods';

/** The author types of stored recipes. `champion` is set by the server only. */
export const STORED_AUTHOR_TYPES = [
  'champion',
  'roaster',
  'community',
] as const;

/** `starter` marks a recipe that is bundled with the app. */
export type AuthorType = (typeof STORED_AUTHOR_TYPES)[number] | 'starter';

export const RECIPE_VISIBILITIES = ['private', 'friends', 'public'] as const;
export type RecipeVisibility = (typeof RECIPE_VISIBILITIES)[number];

export const GRIND_SIZES = [
  'extraFine',
  'fine',
  'mediumFine',
  'medium',
  'mediumCoarse',
  'coarse',
] as const;
export type GrindSize = (typeof GRIND_SIZES)[number];

export const TASTE_TAGS = [
  'bright',
  'balanced',
  'mellow',
  'sweet',
  'delicate',
  'fullBodied',
  'lightRoast',
  'mediumRoast',
  'darkRoast',
] as const;
export type TasteTag = (typeof TASTE_TAGS)[number];

export const MAX_STEP_COUNT = 30;

export interface RecipeStep {
  text: string;
  /** 0 for an untimed step, which lasts until the user ends it. */
  seconds: number;
  /** The cumulative weight on the scale at the end of the step. */
  waterTargetG: number | null;
}

/** The fields that the author edits. */
export interface RecipeContent {
  title: string;
  description: string;
  method: BrewMethod;
  /** The recipe needs any one of these brewers. Empty means any brewer for `method`. */
  gear: Brewer[];
  /** Null when the recipe is not specific to a grinder. */
  grinder: string | null;
  grindSize: GrindSize | null;
  /** The setting on `grinder`, as typed. */
  grindSetting: string;
  doseG: number;
  /** For espresso, the yield. */
  waterG: number;
  waterTemperatureC: number | null;
  steps: RecipeStep[];
  tasteTags: TasteTag[];
  visibility: RecipeVisibility;
}

/** `recipes/{id}`, or a bundled starter recipe. */
export interface Recipe extends RecipeContent {
  id: string;
  /** Null for a starter recipe. */
  authorId: string | null;
  /** The venue's name when `venueId` is set, otherwise the author's display name. */
  authorName: string;
  authorType: AuthorType;
  venueId: string | null;
  createdAt: number;
  /** Present while a curator has hidden the recipe, which is then private and cannot be edited. */
  visibilityBeforeHiding?: RecipeVisibility;
}

export function isPublicRecipe(recipe: Recipe): boolean {
  return recipe.visibility === 'public';
}

export function isHiddenRecipe(recipe: Recipe): boolean {
  return recipe.visibilityBeforeHiding !== undefined;
}
