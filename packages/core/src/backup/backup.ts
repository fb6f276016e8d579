import { z } from 'zod';

import { SUGAR_UNITS } from '../dosing/measures';
import { amount } from '../input/fields';
import { RANGES } from '../model/ranges';
import type { RecordSet } from '../model/recordSet';
import { DIGIT_SETS } from '../text/digits';

export const BACKUP_FORMAT = 'tea-companion-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MIB = 50;

/** How many records are handled before the screen gets a turn. */
export const BATCH_SIZE = 500;

const weight = amount(RANGES.measureG);

/** The settings that belong to the person and that onboarding does not ask for. */
export const portableSettings = z
  .object({
    digits: z.enum(DIGIT_SETS),
    sugarUnit: z.enum(SUGAR_UNITS),
    guided: z.boolean(),
    teaSpoonG: weight,
    teaBagG: weight,
    sugarTeaspoonG: weight,
    sugarTablespoonG: weight,
    sugarCubeG: weight,
  })
  .partial();

export type Backup = Required<RecordSet> & {
  exportedAt: number;
  settings: z.infer<typeof portableSettings>;
};
