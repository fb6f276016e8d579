import type { Milk, Recipe } from '../model/recipe';
import type { Dose } from '../model/records';
import { isolate } from '../text/direction';
import { teaText } from '../text/messages/tea';
import { sayDuration } from '../text/sayDuration';
import type { Translator } from '../text/translator';

/** A dose's label, or else its place among its type's doses. */
export const sayDoseName = (t: Translator, { label }: Dose, index: number) =>
  label ? isolate(label) : t(teaText.numberedDose, { number: index + 1 });

/** A recipe in one line, per litre of water. */
export function sayRecipe(t: Translator, recipe: Recipe & Milk): string {
  const parts = [
    t(teaText.teaPerLitre, { amount: recipe.teaGPerL }),
    recipe.sugarGPerL > 0
      ? t(teaText.sugarPerLitre, { amount: recipe.sugarGPerL })
      : t(teaText.noSugar),
    recipe.milkMlPerL > 0 && t(teaText.milkPerLitre, { amount: recipe.milkMlPerL }),
    sayDuration(t, recipe.steepSec),
  ];
  // A line breaks between the parts, never between a number and its unit.
  return parts.flatMap((part) => (part ? part.replaceAll(' ', '\u00A0') : [])).join('، ');
}
