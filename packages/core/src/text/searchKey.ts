import { withoutDirectionMarks } from '../input/cleanText';
import { toLatinDigits } from './digits';

const FOLDED: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ە: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  چ: 'ج',
  گ: 'ق',
  ڤ: 'ف',
  پ: 'ب',
  ژ: 'ز',
};
const FOLDABLE = new RegExp(`[${Object.keys(FOLDED).join('')}]`, 'g');
// NFKD has already split hamza from its seat and accents from Latin letters.
const MARKS = /[\u0300-\u036F\u064B-\u065F\u0670]/g;
const SILENT = /[ءـ'‘’`]|\u200C|\u200D/g;
const GAPS = /[\s-]+/g;

function fold(text: string): string {
  return toLatinDigits(withoutDirectionMarks(text).normalize('NFKD').toLowerCase())
    .replace(MARKS, '')
    .replace(SILENT, '')
    .replace(FOLDABLE, (letter) => FOLDED[letter] ?? letter);
}

/** Equal for spellings of the same name. */
export const searchKey = (text: string) => fold(text).replace(GAPS, '');

const withOneWordForTea = (key: string) => key.replace(/شاهي|جاهي|جاي/g, 'شاي');

/** What a search looks through. */
export const searchTextOf = (text: string) => withOneWordForTea(searchKey(text));

/** What a search looks for: each word of the query, without its "ال". */
export const searchWords = (query: string) =>
  withOneWordForTea(fold(query))
    .split(GAPS)
    .map((word) => word.replace(/^ال(?=..)/, ''));

/** A test for names that hold every word of the query. */
export function searchFor(query: string): (text: string) => boolean {
  if (query === '') return () => true;
  const words = searchWords(query);
  return (text) => {
    const key = searchTextOf(text);
    return words.every((word) => key.includes(word));
  };
}
