import { toLatinDigits } from '../text/digits';

// A spreadsheet takes a phone number for a quantity, and drops its leading 0 or +.
const UAE_NUMBER = /^(?:\+?971)?0?(5\d{8}|[2-79]\d{7})$/;
const SERVICE_NUMBER = /^(?:\+?971)?(800\d{2,9}|600\d{6})$/;
const FOREIGN_NUMBER = /^\+(?!971)[1-9]\d{7,14}$/;

const PROFILE_LINK = /^(?:https?:\/\/)?(?:www\.)?instagram\.com\/([^/?#]+)\/?(?:[?#].*)?$/i;
const HANDLE = /^'?@?(\w[\w.]{0,29})$/;

/** A number as it is dialled, from the ways in which people write one. */
export function parsePhone(text: string): string | undefined {
  const number = toLatinDigits(text)
    .replace(/^'|[ ()-]/g, '')
    .replace(/^00/, '+');
  const national = UAE_NUMBER.exec(number)?.[1];
  if (national) return `+971${national}`;
  return SERVICE_NUMBER.exec(number)?.[1] ?? FOREIGN_NUMBER.exec(number)?.[0];
}

/** The bare handle, from a handle or a link to its profile. */
export const parseInstagram = (text: string): string | undefined =>
  HANDLE.exec(PROFILE_LINK.exec(text)?.[1] ?? text)?.[1];
