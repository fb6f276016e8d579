import { z } from 'zod';

import { roundToHundredths } from '../dosing/decimal';
import { perLitreOf } from '../dosing/scale';
import { cleanLine } from '../input/cleanText';
import { paragraph } from '../input/fields';
import { outOfRange, type Problem } from '../input/problem';
import { readAmount, type AmountUnit } from '../input/readAmount';
import { isWithin, MAX_CHARS, RANGES, type Range } from '../model/ranges';
import type { Milk, Recipe } from '../model/recipe';
import { label, name } from '../model/records';
import type { DoseDraft } from './addDose';

const typedRecipe = z.object({
  water: z.string(),
  tea: z.string(),
  sugar: z.string(),
  milk: z.string(),
  minutes: z.string(),
  seconds: z.string(),
  milkMinutes: z.string(),
});

/** The amounts are for `water` millilitres, so that nobody has to work out a litre's worth. */
export type TypedRecipe = z.infer<typeof typedRecipe>;

const STEEP_MINUTES = { min: RANGES.steepSec.min / 60, max: RANGES.steepSec.max / 60 };

const inMinutes = (seconds: number) => roundToHundredths(seconds / 60);

const forWater = ({ min, max }: Range, waterMl: number): Range => ({
  min: Math.ceil((min * waterMl) / 10) / 100,
  max: Math.floor((max * waterMl) / 10) / 100,
});

function readRecipe(typed: TypedRecipe, context: z.RefinementCtx): Recipe & Milk {
  const refuse = (field: keyof TypedRecipe, message: Problem) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const read = (field: keyof TypedRecipe, unit: AmountUnit, range: Range) => {
    const reading = readAmount(typed[field], unit, range);
    if (reading.ok) return reading.value;
    refuse(field, reading.problem);
    return NaN;
  };
  const readOrZero: typeof read = (field, ...rest) =>
    cleanLine(typed[field]) ? read(field, ...rest) : 0;

  const waterMl = read('water', 'ml', RANGES.waterMl) || 1000;
  const tea = read('tea', 'g', forWater(RANGES.teaGPerL, waterMl));
  const sugar = read('sugar', 'g', forWater(RANGES.sugarGPerL, waterMl));
  const milk = readOrZero('milk', 'ml', forWater(RANGES.milkMlPerL, waterMl));
  const milkMlPerL = Math.round(perLitreOf(milk, waterMl));

  const anyLength = { min: 0, max: Infinity };
  const steepSec =
    Math.round(readOrZero('minutes', 'min', anyLength) * 60) +
    readOrZero('seconds', 's', anyLength);
  if (!Number.isNaN(steepSec) && !isWithin(steepSec, RANGES.steepSec)) {
    refuse('minutes', outOfRange(STEEP_MINUTES));
  }
  const withinSteep = { min: 0, max: inMinutes(steepSec) || STEEP_MINUTES.max };
  const milkMinutes = milkMlPerL > 0 ? readOrZero('milkMinutes', 'min', withinSteep) : 0;

  return {
    teaGPerL: perLitreOf(tea, waterMl),
    sugarGPerL: perLitreOf(sugar, waterMl),
    milkMlPerL,
    steepSec,
    milkLeadSec: Math.round(milkMinutes * 60),
  };
}

export const recipeFormSchema = typedRecipe.transform(readRecipe);

export const doseFormSchema = z
  .object({
    brandName: name,
    typeName: name,
    doseLabel: label,
    note: paragraph(MAX_CHARS.note),
    recipe: recipeFormSchema,
  })
  .transform(({ recipe, ...text }): DoseDraft => ({ ...text, ...recipe }));

/** A recipe as the form shows it, for one litre. */
export function typedRecipeOf(
  recipe: Recipe & Milk,
  write: (value: number) => string,
): TypedRecipe {
  return {
    water: write(1000),
    tea: write(recipe.teaGPerL),
    sugar: write(recipe.sugarGPerL),
    milk: recipe.milkMlPerL > 0 ? write(recipe.milkMlPerL) : '',
    minutes: write(Math.floor(recipe.steepSec / 60)),
    seconds: write(recipe.steepSec % 60),
    milkMinutes: write(inMinutes(recipe.milkLeadSec)),
  };
}
