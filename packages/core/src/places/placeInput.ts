import { z } from 'zod';

import { line, paragraph, requiredLine } from '../input/fields';
import { parseAmount } from '../input/parseAmount';
import { outOfRange, type Problem } from '../input/problem';
import { isWithin, MAX_CHARS, type Range } from '../model/ranges';
import { PLACE_CATEGORIES } from './categories';
import { parseInstagram, parsePhone } from './contacts';
import { COUNTRY_BOUNDS } from './countries';
import { endsBefore, type LocalTime } from './localTime';
import { parseLocalTime } from './parseLocalTime';

const MAX_DETAIL_CHARS = 200;

function refuse(context: z.RefinementCtx, problem: Problem) {
  context.addIssue(problem);
  return z.NEVER;
}

/** Text with one right spelling, which `parse` gives. Empty text is null. */
const spelled = (parse: (text: string) => string | undefined, problem: Problem) =>
  line(MAX_DETAIL_CHARS)
    .nullish()
    .transform((text, context) => (text ? (parse(text) ?? refuse(context, problem)) : null));

const coordinate = (range: Range) =>
  z.union([z.number(), z.string().trim()], 'required').transform((given, context) => {
    if (given === '') return refuse(context, 'required');
    const parsed = parseAmount(String(given), 'g');
    if (!parsed.ok) return refuse(context, 'notNumber');
    return isWithin(parsed.value, range) ? parsed.value : refuse(context, outOfRange(range));
  });

const described = {
  name: requiredLine(MAX_CHARS.name),
  category: z.enum(PLACE_CATEGORIES, 'required'),
  startsAt: spelled(parseLocalTime, 'notDate'),
  endsAt: spelled(parseLocalTime, 'notDate'),
};

const datesInOrder = z.refine<Record<'startsAt' | 'endsAt', LocalTime | null>>(
  ({ startsAt, endsAt }) => !startsAt || !endsAt || !endsBefore(endsAt, startsAt),
  { path: ['endsAt'], error: 'endsBeforeStart' satisfies Problem },
);

/** What a member sends. It has a pin only if its address was picked from the search. */
export const suggestionSchema = z
  .object({
    ...described,
    address: requiredLine(MAX_DETAIL_CHARS),
    lat: coordinate(COUNTRY_BOUNDS.lat).optional(),
    lon: coordinate(COUNTRY_BOUNDS.lon).optional(),
    note: paragraph(MAX_CHARS.note).default(''),
  })
  .check(datesInOrder);

/** A place in full, as a moderator approves it or the operator imports it. */
export const listingSchema = z
  .object({
    ...described,
    address: line(MAX_DETAIL_CHARS).default(''),
    lat: coordinate(COUNTRY_BOUNDS.lat),
    lon: coordinate(COUNTRY_BOUNDS.lon),
    hours: line(MAX_DETAIL_CHARS).default(''),
    phone: spelled(parsePhone, 'notPhone'),
    instagram: spelled(parseInstagram, 'notInstagram'),
    consented: z.boolean().default(false),
  })
  .check(datesInOrder);

export type Suggestion = z.output<typeof suggestionSchema>;
export type Listing = z.output<typeof listingSchema>;
