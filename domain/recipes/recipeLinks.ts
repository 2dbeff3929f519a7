import { LINK_PREFIX } from '../shared/links';

export const PLAYER_LINK = `${LINK_PREFIX}brewing`;

export function formatRecipeLink(recipeId: string): string {
  return `${LINK_PREFIX}recipe/${recipeId}`;
}
