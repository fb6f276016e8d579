import { roundToHundredths } from '../dosing/decimal';
import { isWithin, type Range } from '../model/ranges';
import { cleanLine } from './cleanText';
import { parseAmount } from './parseAmount';
import { outOfRange, type Problem } from './problem';

/** Grams and minutes keep two decimals; millilitres and seconds are whole. */
export type AmountUnit = 'g' | 'min' | 'ml' | 's';

export type Reading = { ok: true; value: number } | { ok: false; problem: Problem };

export function readAmount(text: string, unit: AmountUnit, range: Range): Reading {
  if (!cleanLine(text)) return { ok: false, problem: 'required' };
  const parsed = parseAmount(text, unit === 'ml' ? 'ml' : 'g');
  if (!parsed.ok) return { ok: false, problem: 'notNumber' };
  if (!isWithin(parsed.value, range)) return { ok: false, problem: outOfRange(range) };
  const mustBeWhole = unit === 'ml' || unit === 's';
  if (mustBeWhole && !Number.isInteger(parsed.value)) return { ok: false, problem: 'notWhole' };
  return { ok: true, value: roundToHundredths(parsed.value) };
}
