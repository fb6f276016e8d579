import { toLatinDigits } from '../text/digits';
import { withoutDirectionMarks } from './cleanText';

export type ParsedAmount = { ok: true; value: number } | { ok: false };

const SPELLING = {
  g: /^(\d+(?:٬\d{3})*)?(?:[.٫,،](\d+))?$/,
  // Nobody measures thousandths of a millilitre, so there "1,500" is a grouped number.
  ml: /^(\d+(?:[٬,،]\d{3})*)?(?:[.٫,،](\d+))?$/,
};

/** Reads a number as people type it. It checks the spelling only, not the range. */
export function parseAmount(text: string, unit: 'g' | 'ml'): ParsedAmount {
  const typed = toLatinDigits(withoutDirectionMarks(text).trim());
  const parts = typed ? SPELLING[unit].exec(typed) : null;
  if (!parts) return { ok: false };
  const [, whole = '0', fraction = '0'] = parts;
  const value = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  return Number.isFinite(value) ? { ok: true, value } : { ok: false };
}
