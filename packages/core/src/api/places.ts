import { z } from 'zod';

import { line } from '../input/fields';
import { MAX_CHARS } from '../model/ranges';
import { PLACE_CATEGORIES } from '../places/categories';
import { GULF_COUNTRIES } from '../places/countries';
import { listingSchema, suggestionSchema } from '../places/placeInput';
import type { Routes } from './contract';
import { pageOf } from './paging';

const place = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(PLACE_CATEGORIES),
  lat: z.number(),
  lon: z.number(),
  address: z.string(),
  hours: z.string(),
  consented: z.boolean(),
  phone: z.string().nullable(),
  instagram: z.string().nullable(),
  startsAt: z.string().nullable().describe('yyyy-mm-dd or yyyy-mm-ddThh:mm, in UAE time'),
  endsAt: z.string().nullable(),
  authorId: z.string().nullable(),
});

/** A place as a moderator sees it: with its contacts and its author's note, maybe without a pin. */
const placeUnderReview = place.extend({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  note: z.string(),
  status: z.string(),
});

const area = z.object({ name: z.string(), emirate: z.string(), lat: z.number(), lon: z.number() });

const byId = z.object({ id: z.uuid() });

export type Place = z.infer<typeof place>;
export type PlaceUnderReview = z.infer<typeof placeUnderReview>;
export type Area = z.infer<typeof area>;

export const placeRoutes = {
  'GET /places': {
    summary: "A page of a country's published places. Contacts come only with consent",
    access: 'optional',
    query: z.object({ country: z.enum(GULF_COUNTRIES), cursor: z.uuid().optional() }),
    reply: pageOf(place),
  },
  'GET /places/search': {
    summary:
      'Towns, districts and landmarks with a word that begins with the Arabic or English text',
    access: 'none',
    query: z.object({ q: line(MAX_CHARS.search) }),
    reply: z.object({ items: z.array(area) }),
  },
  'POST /suggestions': {
    summary: 'Suggests a shop or an event, which is pending until a moderator approves it',
    access: 'member',
    body: suggestionSchema,
    reply: z.object({ id: z.string(), status: z.literal('pending') }),
  },
  'GET /moderation/places/:id': {
    summary: 'A place in full, whatever its status',
    access: 'moderator',
    params: byId,
    reply: placeUnderReview,
  },
  'PUT /moderation/places/:id': {
    summary: 'Corrects a place and records consent. A pending place is also approved',
    access: 'moderator',
    params: byId,
    body: listingSchema,
  },
} satisfies Routes;
