import { dosesOf, findType, type Book } from '../book/book';
import type { NamedRecipe } from '../dosing/pot';

const VALUES = ['teaGPerL', 'sugarGPerL', 'steepSec', 'milkMlPerL', 'milkLeadSec'] as const;

/** The book's copy of a recipe, so that a link opened twice is saved once. */
export function findSameDose(book: Book, recipe: NamedRecipe) {
  const type = findType(book, recipe.brandName, recipe.typeName);
  return (
    type && dosesOf(book, type.id).find((dose) => VALUES.every((key) => dose[key] === recipe[key]))
  );
}
