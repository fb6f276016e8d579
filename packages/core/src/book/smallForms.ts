import { z } from 'zod';

import { requiredLine, typedAmount } from '../input/fields';
import type { Problem } from '../input/problem';
import { MAX_CHARS, RANGES } from '../model/ranges';
import { name } from '../model/records';
import { findNamed } from './book';

export const nameFormSchema = (others: { name: string }[]) =>
  z.object({ name: name.refine((typed) => !findNamed(others, typed), 'taken' satisfies Problem) });

export const vesselFormSchema = z.object({
  name: requiredLine(MAX_CHARS.label),
  ml: typedAmount('ml', RANGES.waterMl),
});

const weight = typedAmount('g', RANGES.measureG);

export const measuresFormSchema = z.object({
  teaSpoonG: weight,
  teaBagG: weight,
  sugarTeaspoonG: weight,
  sugarTablespoonG: weight,
  sugarCubeG: weight,
});
