import { recipeWritePreparer } from './recipes';
import type { WritePreparer } from './writes';

export const writePreparers: WritePreparer[] = [recipeWritePreparer];
