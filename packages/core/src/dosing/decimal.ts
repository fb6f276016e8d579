// Doses are exact decimals, rounded half up. Floats get real cases wrong, so the work is in integers.

const SIGNIFICANT_DIGITS = 15;

export const toHundredths = (value: number) =>
  Math.round(Number((value * 100).toPrecision(SIGNIFICANT_DIGITS)));

export const roundToHundredths = (value: number) => toHundredths(value) / 100;

export const divideHalfUp = (dividend: number, divisor: number) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

/** `value × numerator ÷ denominator`, to two decimals. */
export const timesRatio = (value: number, numerator: number, denominator: number) =>
  divideHalfUp(toHundredths(value) * numerator, denominator) / 100;
