export const PLAYER_LINK = 'peaberry://brewing';

export function formatRecipeLink(recipeId: string): string {
  return `peaberry://recipe/${recipeId}`;
}
