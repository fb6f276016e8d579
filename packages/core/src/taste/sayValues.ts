import type { Recipe } from '../model/recipe';
import { tasteText } from '../text/messages/taste';
import { teaText } from '../text/messages/tea';
import { unitText } from '../text/messages/units';
import { sayDuration } from '../text/sayDuration';
import type { Translator } from '../text/translator';
import type { Axis } from './axes';

const NAMES = { teaGPerL: teaText.tea, sugarGPerL: teaText.sugar, steepSec: tasteText.steep };
const PER_LITRE = { teaGPerL: teaText.teaPerLitre, sugarGPerL: teaText.sugarPerLitre };

export const sayAxis = (t: Translator, axis: Axis) => t(NAMES[axis]);

export const sayValue = (t: Translator, axis: Axis, value: number) =>
  axis === 'steepSec'
    ? sayDuration(t, value, 'governed')
    : t(unitText.gramsPerLitre, { amount: value });

/** Some of a recipe's values, each with its name. */
export const sayValues = (t: Translator, recipe: Recipe, axes: readonly Axis[]) =>
  axes
    .map((axis) =>
      axis === 'steepSec'
        ? t(tasteText.steepFor, { time: sayDuration(t, recipe.steepSec) })
        : t(PER_LITRE[axis], { amount: recipe[axis] }),
    )
    .join('، ');
