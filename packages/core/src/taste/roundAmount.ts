/** From here up, half a gram is a fine enough step. */
const COARSE_FROM_G = 25;

/** An estimate as a figure that someone would weigh out. */
export function roundAmount(gramsPerLitre: number) {
  const stepsPerGram = gramsPerLitre < COARSE_FROM_G ? 10 : 2;
  return Math.round(gramsPerLitre * stepsPerGram) / stepsPerGram;
}
