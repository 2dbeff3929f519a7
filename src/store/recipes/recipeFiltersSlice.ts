import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecipeFilterName } from '../../../domain/recipes/filterRecipes';
import { signedOut } from '../actions';

const initialState: Record<RecipeFilterName, boolean> = {
  gear: true,
  grinder: true,
  taste: true,
};

export const recipeFiltersSlice = createSlice({
  name: 'recipeFilters',
  initialState,
  reducers: {
    recipeFilterToggled(
      state,
      { payload: filterName }: PayloadAction<RecipeFilterName>,
    ) {
      state[filterName] = !state[filterName];
    },
    recipeFiltersCleared: () => ({ gear: false, grinder: false, taste: false }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: { selectEnabledRecipeFilters: state => state },
});

export const { recipeFilterToggled, recipeFiltersCleared } =
  recipeFiltersSlice.actions;
export const { selectEnabledRecipeFilters } = recipeFiltersSlice.selectors;
