import { z } from 'zod';

import { line, wholeAmount } from '../input/fields';
import type { Problem } from '../input/problem';
import { MAX_CHARS } from '../model/ranges';
import { id, name, recipeFields } from '../model/records';
import { STARS, STATUSES } from '../model/review';
import { searchKey } from '../text/searchKey';
import type { Routes } from './contract';
import { nameCursor, pageOf, timeCursor } from './paging';
import { sharedRecipe, submittedItem } from './reviewItem';

const listed = { id: z.string(), status: z.enum(STATUSES), authorId: z.string().nullable() };

const brand = z.object({ ...listed, name: z.string() });

const teaType = brand.extend({ avgRating: z.number().nullable(), ratingCount: z.number() });

const typeDetail = teaType.extend({ brandName: z.string(), myStars: z.number().nullable() });

const sharedDose = z.object({
  ...listed,
  authorName: z.string().nullable().describe('Null until a moderator has approved a name'),
  recipe: sharedRecipe,
});

const publicName = name.refine((typed) => searchKey(typed) !== '', 'required' satisfies Problem);

const submission = z
  .object({
    brandName: publicName,
    typeName: publicName.optional(),
    recipe: z
      .object({
        ...recipeFields,
        milkMlPerL: recipeFields.milkMlPerL.default(0),
        milkLeadSec: recipeFields.milkLeadSec.default(0),
      })
      .optional(),
  })
  .refine(({ typeName, recipe }) => typeName !== undefined || !recipe, {
    path: ['typeName'],
    error: 'required' satisfies Problem,
  });

export type CommunityBrand = z.infer<typeof brand>;
export type CommunityType = z.infer<typeof teaType>;
export type TypeDetail = z.infer<typeof typeDetail>;
export type SharedDose = z.infer<typeof sharedDose>;
export type Submission = z.infer<typeof submission>;

const params = z.object({ id });
const byName = z.object({ q: line(MAX_CHARS.search).optional(), cursor: nameCursor });
const byTime = z.object({ cursor: timeCursor });

export const communityRoutes = {
  'GET /community/brands': {
    summary: "Published brands and the caller's pending ones, by name",
    access: 'optional',
    query: byName,
    reply: pageOf(brand),
  },
  'GET /community/brands/:id': { summary: 'One brand', access: 'optional', params, reply: brand },
  'GET /community/brands/:id/types': {
    summary: "A brand's types, by name",
    access: 'optional',
    params,
    query: byName,
    reply: pageOf(teaType),
  },
  'GET /community/types/:id': {
    summary: "One type, with the caller's stars",
    access: 'optional',
    params,
    reply: typeDetail,
  },
  'GET /community/types/:id/doses': {
    summary: "A type's shared doses, newest first",
    access: 'optional',
    params,
    query: byTime,
    reply: pageOf(sharedDose),
  },
  'DELETE /community/doses/:id': {
    summary: 'Withdraws a dose that the caller shared',
    access: 'member',
    params,
  },
  'POST /submissions': {
    summary: 'Submits a brand, a type of it and a dose of that. What is already there is joined',
    access: 'member',
    body: submission,
    reply: z.object({
      brandId: z.string(),
      typeId: z.string().nullable(),
      doseId: z.string().nullable(),
      status: z.enum(['pending', 'published']),
    }),
  },
  'GET /submissions': {
    summary: 'All that the caller has submitted, newest first',
    access: 'member',
    query: byTime,
    reply: pageOf(submittedItem),
  },
  'POST /ratings': {
    summary: 'Gives stars to a type of which the caller has synced a brew',
    access: 'member',
    body: z.object({ typeId: id, stars: wholeAmount(STARS) }),
  },
} satisfies Routes;
