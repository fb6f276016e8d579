import type { Milk, Recipe } from '../model/recipe';
import type { Brand, Dose, TeaType } from '../model/records';
import { scale, scaleMilk } from './scale';

/** A recipe with its names and no ids: what a link carries, and what the book takes in. */
export type NamedRecipe = Recipe &
  Milk & { brandName: string; typeName: string; doseLabel: string };

/** A dose of the book with its parents. */
export type Tea = { brand: Brand; type: TeaType; dose: Dose };

/** Everything about one pot, copied at Start. The ids are null for a recipe outside the book. */
export type Pot = NamedRecipe & {
  doseId: string | null;
  typeId: string | null;
  waterMl: number;
  forGuests: boolean;
};

export function namedRecipeOf({ brand, type, dose }: Tea): NamedRecipe {
  const { teaGPerL, sugarGPerL, steepSec, milkMlPerL, milkLeadSec } = dose;
  const names = { brandName: brand.name, typeName: type.name, doseLabel: dose.label };
  return { ...names, teaGPerL, sugarGPerL, steepSec, milkMlPerL, milkLeadSec };
}

export function potOf(tea: Tea, waterMl: number, forGuests = false): Pot {
  return { ...namedRecipeOf(tea), doseId: tea.dose.id, typeId: tea.type.id, waterMl, forGuests };
}

export function quantitiesOf(recipe: Recipe & Milk, waterMl: number) {
  return {
    teaG: scale(recipe.teaGPerL, waterMl),
    sugarG: scale(recipe.sugarGPerL, waterMl),
    milkMl: scaleMilk(recipe.milkMlPerL, waterMl),
  };
}
