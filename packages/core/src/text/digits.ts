export const DIGIT_SETS = ['latin', 'arabic'] as const;
export type DigitSet = (typeof DIGIT_SETS)[number];

const ARABIC_INDIC_ZERO = 0x660;

/** Arabic-Indic and Persian digits both keep their value in the low four bits. */
export const toLatinDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf));

export function inDigits(text: string, digits: DigitSet): string {
  if (digits === 'latin') return text;
  return text
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}
