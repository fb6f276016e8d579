import { cleanLine } from '@tea/core/input/cleanText';
import { toLatinDigits } from '@tea/core/text/digits';

// A spreadsheet saves dates in its own locale's order, whatever was typed.

export type DateOrder = 'dayFirst' | 'monthFirst';

const YEAR_LAST = /^(\d{1,2}|[a-z]{3,9})[-/. ](\d{1,2}|[a-z]{3,9}),?[-/. ](\d{4})(\D.*)?$/;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const partsOf = (text: string) =>
  YEAR_LAST.exec(toLatinDigits(cleanLine(text)).toLowerCase()) ?? [];

const monthNamed = (word: string) => MONTHS.indexOf(word.slice(0, 3)) + 1;

/** A day over 12 shows a file's order. Without one, or with both orders, it is unknown. */
export function dateOrderOf(dates: string[]): DateOrder | undefined {
  const hasDayAt = (part: number) =>
    dates.some((date) => Number(partsOf(date)[part]) > MONTHS.length);
  const dayFirst = hasDayAt(1);
  if (dayFirst === hasDayAt(2)) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** Turns a date that ends with its year around. What cannot be read safely is left as it is. */
export function yearFirst(text: string, order?: DateOrder): string {
  const [, first, second, year, time = ''] = partsOf(text);
  if (!first || !second) return text;
  const turned = (month: number | string, day: string) => `${year}-${month}-${day}${time}`;
  if (monthNamed(first)) return turned(monthNamed(first), second);
  if (monthNamed(second)) return turned(monthNamed(second), first);
  if (order === 'monthFirst') return turned(first, second);
  return order === 'dayFirst' || Number(first) === Number(second) ? turned(second, first) : text;
}
