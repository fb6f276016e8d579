import { divideHalfUp, timesRatio, toHundredths } from './decimal';

/** The grams for this much water, to one decimal. */
export const scale = (perLitre: number, waterMl: number) =>
  divideHalfUp(toHundredths(perLitre) * waterMl, 10_000) / 10;

export const scaleMilk = (milkMlPerL: number, waterMl: number) =>
  divideHalfUp(milkMlPerL * waterMl, 1000);

/** The reverse of `scale`: "I use this much for this much water". */
export const perLitreOf = (used: number, waterMl: number) => timesRatio(used, 1000, waterMl);
