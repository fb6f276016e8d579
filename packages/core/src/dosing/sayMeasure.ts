import { unitText } from '../text/messages/units';
import type { Translator } from '../text/translator';
import { divideHalfUp, toHundredths } from './decimal';

type KitchenUnit = 'teaspoons' | 'tablespoons' | 'cubes' | 'bags';

/** Grams in a kitchen measure, to the nearest half: "ملعقة ونص". Bags are not cut in half. */
export function sayMeasure(t: Translator, grams: number, unit: KitchenUnit, unitG: number): string {
  const say = (count: number) => t(unitText[unit], { count });
  if (unit === 'bags')
    return say(Math.max(1, divideHalfUp(toHundredths(grams), toHundredths(unitG))));

  const halves = divideHalfUp(2 * toHundredths(grams), toHundredths(unitG));
  if (halves <= 1) return t(halves === 1 ? unitText.half : unitText.underHalf, { unit: say(1) });
  const whole = say(Math.floor(halves / 2));
  return halves % 2 === 0 ? whole : t(unitText.andHalf, { whole });
}
