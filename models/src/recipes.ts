import type { ModelRecipe } from './recipe';

export const recipes: ModelRecipe[] = [];
