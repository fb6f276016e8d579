import type { Milk, Recipe } from '../model/recipe';

/** A snapshot for the community. A dose's label and note are private, and are left out. */
export function submissionOf(brandName: string, typeName: string, dose: Recipe & Milk) {
  const { teaGPerL, sugarGPerL, steepSec, milkMlPerL, milkLeadSec } = dose;
  return {
    brandName,
    typeName,
    recipe: { teaGPerL, sugarGPerL, steepSec, milkMlPerL, milkLeadSec },
  };
}
