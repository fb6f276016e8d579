import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { STARTERS } from '../dosing/starters';
import { recipeFields } from '../model/records';
import { doseFormSchema, recipeFormSchema, typedRecipeOf } from './doseForm';

const TYPED = typedRecipeOf(STARTERS.gulfRed, String);
const problems = ({ error }) =>
  Object.fromEntries(error.issues.map(({ path, message }) => [path.at(-1), message]));

test('amounts for any water become a dose per litre', () => {
  const typed = {
    ...TYPED,
    water: '٧٥٠',
    tea: '٧٫٥',
    sugar: '30',
    milk: '150',
    minutes: '2,5',
    seconds: '',
    milkMinutes: '1',
  };
  expect(recipeFormSchema.parse(typed)).toEqual({
    teaGPerL: 10,
    sugarGPerL: 40,
    milkMlPerL: 200,
    steepSec: 150,
    milkLeadSec: 60,
  });
});

test('every bad field is named at once', () => {
  const recipe = { ...TYPED, water: '500', tea: '31', sugar: 'lots', minutes: '0', seconds: '59' };
  expect(
    problems(
      doseFormSchema.safeParse({
        brandName: ' ',
        typeName: 'x'.repeat(61),
        doseLabel: '',
        note: '',
        recipe,
      }),
    ),
  ).toEqual({
    brandName: 'required',
    typeName: 'tooLong:60',
    tea: 'outOfRange:1:30',
    sugar: 'notNumber',
    minutes: 'outOfRange:1:60',
  });
});

test('milk cannot go in before the steep begins', () => {
  expect(problems(recipeFormSchema.safeParse({ ...TYPED, milk: '100', milkMinutes: '7' }))).toEqual(
    { milkMinutes: 'outOfRange:0:6' },
  );
});

test('whatever the form accepts can be stored, and comes back from an edit unchanged', () => {
  const upTo = (max, divisor = 1) => fc.nat(max * divisor).map((value) => String(value / divisor));
  const typed = fc.record({
    water: upTo(3000),
    tea: upTo(60, 1000),
    sugar: upTo(200, 100),
    milk: upTo(900),
    minutes: upTo(60),
    seconds: upTo(59),
    milkMinutes: upTo(5, 100),
  });
  const accepted = fc
    .sample(typed, { seed: 1, numRuns: 2000 })
    .flatMap((each) => recipeFormSchema.safeParse(each).data ?? []);
  expect(accepted.length).toBeGreaterThan(500);
  for (const recipe of [...accepted, ...Object.values(STARTERS)]) {
    expect(z.object(recipeFields).parse(recipe)).toEqual(recipe);
    expect(recipeFormSchema.parse(typedRecipeOf(recipe, String))).toEqual(recipe);
  }
});
