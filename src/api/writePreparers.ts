import { recipeWritePreparer } from './recipes';
import { threadPostWritePreparer } from './threads';
import type { WritePreparer } from './writes';

export const writePreparers: WritePreparer[] = [
  recipeWritePreparer,
  threadPostWritePreparer,
];
