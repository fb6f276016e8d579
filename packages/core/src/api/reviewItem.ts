import { z } from 'zod';

import { STATUSES, SUBMISSION_KINDS, TARGET_TYPES } from '../model/review';

export const sharedRecipe = z.object({
  teaGPerL: z.number(),
  sugarGPerL: z.number(),
  steepSec: z.number(),
  milkMlPerL: z.number(),
  milkLeadSec: z.number(),
});

/** Anything that is submitted or reported, as its author and the moderators see it. */
const reviewItem = z.object({
  id: z.string(),
  status: z.enum(STATUSES),
  names: z.array(z.string()).describe('For a type or a dose: the brand, then the type'),
  recipe: sharedRecipe.nullable(),
  authorName: z.string().nullable(),
  rejectionReason: z.string().nullable(),
  createdAt: z.number(),
});

export const submittedItem = reviewItem.extend({ kind: z.enum(SUBMISSION_KINDS) });

export const reportedItem = reviewItem.extend({
  kind: z.enum(TARGET_TYPES),
  reasons: z.array(z.string()),
});

export type SubmittedItem = z.infer<typeof submittedItem>;
export type ReportedItem = z.infer<typeof reportedItem>;
export type ReviewItem = SubmittedItem | ReportedItem;
