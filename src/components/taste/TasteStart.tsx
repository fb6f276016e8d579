import type { Recipe } from '@tea/core/model/recipe';

export const TasteStart: (props: {
  recipe: Recipe;
  onTake: (recipe: Recipe) => void;
}) => null = () => null;
