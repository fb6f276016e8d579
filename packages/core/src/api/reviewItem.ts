import { z } from 'zod';

import { STATUSES, SUBMISSION_KINDS } from '../model/review';

export const sharedRecipe = z.object({
  teaGPerL: z.number(),
  sugarGPerL: z.number(),
  steepSec: z.number(),
  milkMlPerL: z.number(),
  milkLeadSec: z.number(),
});

/** Anything that is submitted or reported, as its author and the moderators see it. */
export const reviewItem = z.object({
  kind: z.enum([...SUBMISSION_KINDS, 'user']),
  id: z.string(),
  status: z.enum(STATUSES),
  names: z.array(z.string()).describe('For a type or a dose: the brand, then the type'),
  recipe: sharedRecipe.nullable(),
  authorName: z.string().nullable(),
  rejectionReason: z.string().nullable(),
  createdAt: z.number(),
});

export type ReviewItem = z.infer<typeof reviewItem>;
