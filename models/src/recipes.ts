import { faceRecipes } from './faces/recipes';
import { moderationRecipe } from './moderation/recipe';
import { objectDetectorRecipe } from './objects/recipe';
import type { ModelRecipe } from './recipe';

export const recipes: ModelRecipe[] = [moderationRecipe, objectDetectorRecipe, ...faceRecipes];
