const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
// Tabs and line breaks are left for the callers. Lone surrogates cannot be stored as UTF-8.
const CONTROLS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F-\u009F\uD800-\uDFFF]/gu;

export const withoutDirectionMarks = (text: string) => text.replace(DIRECTION_MARKS, '');

const printable = (text: string) => withoutDirectionMarks(text.replace(CONTROLS, ''));

export const cleanLine = (text: string) => printable(text).replace(/\s+/g, ' ').trim();

export const cleanParagraph = (text: string) =>
  printable(text)
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .trim();
