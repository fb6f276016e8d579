import { cleanLine } from '@tea/core/input/cleanText';
import { PLACE_CATEGORIES } from '@tea/core/places/categories';
import { listingSchema, type Listing } from '@tea/core/places/placeInput';
import { isFilled, RowFault } from './readRows';
import { yearFirst, type DateOrder } from './spreadsheetDates';

const YES = /^(true|yes|y|1|نعم)$/i;
const NO = /^(false|no|n|0|لا|)$/i;
const MAX_QUOTED_CHARS = 40;
const COLUMN_OF: Record<string, string> = { startsAt: 'starts_at', endsAt: 'ends_at' };

function readConsent(text: string) {
  if (YES.test(text)) return true;
  return NO.test(text) ? false : text;
}

function explain(column: string, problem: string) {
  if (column === 'category') return `is not one of ${PLACE_CATEGORIES.join(', ')}`;
  if (column === 'consented') return 'is not yes, no, true, false, 1 or 0';
  const [kind = '', first, second] = problem.split(':');
  const explanations: Record<string, string> = {
    required: 'is empty',
    tooLong: `is over ${first} characters`,
    notNumber: 'is not in degrees north or east, such as 25.2048',
    outOfRange: `is outside the UAE, which spans ${first} to ${second}`,
    notPhone: 'is not a phone number, such as +971 4 000 0000 (format the column as text)',
    notInstagram: 'is not an Instagram handle or profile link',
    notDate: 'is not a date, or could be either of two: write it as 2027-03-01 or 2027-03-01 18:30',
    endsBeforeStart: 'is before starts_at',
  };
  return explanations[kind] ?? problem;
}

/** One row of a places file, checked by the same rules as a moderator's form. */
export function readListing(columns: string[], cells: string[], order?: DateOrder): Listing {
  if (isFilled(cells.slice(columns.length))) {
    throw new RowFault('it has more cells than the header; quote a cell that holds the separator');
  }
  const row = Object.fromEntries(columns.map((name, at) => [name, cleanLine(cells[at] ?? '')]));
  const { data, error } = listingSchema.safeParse({
    ...row,
    category: row.category?.toLowerCase().replace(/[ _]/, '-'),
    consented: readConsent(row.consented ?? ''),
    startsAt: yearFirst(row.starts_at ?? '', order),
    endsAt: yearFirst(row.ends_at ?? '', order),
  });
  if (data) return data;

  const faults = error.issues.map(({ path, message }) => {
    const column = COLUMN_OF[String(path[0])] ?? String(path[0]);
    const value = row[column] && JSON.stringify(row[column].slice(0, MAX_QUOTED_CHARS));
    return [column, value, explain(column, message)].filter(Boolean).join(' ');
  });
  throw new RowFault(faults.join('; '));
}
