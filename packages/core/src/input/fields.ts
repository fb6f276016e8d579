import { z } from 'zod';

import { roundToHundredths } from '../dosing/decimal';
import type { Range } from '../model/ranges';
import { cleanLine, cleanParagraph } from './cleanText';
import { outOfRange, type Problem } from './problem';
import { readAmount, type AmountUnit } from './readAmount';

// The building blocks of every schema. Each issue's message is a `Problem`.

const problem = (error: Problem) => ({ error });

const cleaned = (clean: (text: string) => string, maxChars: number) =>
  z
    .string(problem('required'))
    .overwrite(clean)
    .max(maxChars, problem(`tooLong:${maxChars}`));

export const line = (maxChars: number) => cleaned(cleanLine, maxChars);

export const requiredLine = (maxChars: number) => line(maxChars).min(1, problem('required'));

export const paragraph = (maxChars: number) => cleaned(cleanParagraph, maxChars);

const within = (range: Range) =>
  z
    .number(problem('notNumber'))
    .min(range.min, problem(outOfRange(range)))
    .max(range.max, problem(outOfRange(range)));

export const amount = (range: Range) =>
  within(range).refine((value) => value === roundToHundredths(value), problem('tooPrecise'));

export const wholeAmount = (range: Range) => within(range).int(problem('notWhole'));

/** A form field: text in, a number out. */
export const typedAmount = (unit: AmountUnit, range: Range) =>
  z.string().transform((text, context) => {
    const reading = readAmount(text, unit, range);
    if (reading.ok) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
