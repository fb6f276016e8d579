import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Milk, Recipe } from '@tea/core/model/recipe';
import { moment } from '../database/columns';
import { reviewColumns } from '../moderation/reviewColumns';
import { memberId } from '../moderation/schema';

const named = () => ({
  name: text().notNull(),
  /** Equal for spellings of one name. */
  nameKey: text().notNull(),
  searchText: text().notNull(),
});

const isApproved = sql`status in ('published', 'hidden')`;
const isPending = sql`status = 'pending'`;

export const brands = pgTable(
  'brands',
  { ...reviewColumns(), ...named(), grams: text().array().notNull() },
  (table) => [
    uniqueIndex('brands_approved_name').on(table.nameKey).where(isApproved),
    index().on(table.nameKey),
    index().using('gin', table.grams).with({ fastupdate: false }),
    index().on(table.authorId),
    index().on(table.createdAt).where(isPending),
  ],
);

export const teaTypes = pgTable(
  'tea_types',
  {
    ...reviewColumns(),
    ...named(),
    brandId: uuid()
      .notNull()
      .references(() => brands.id),
    /** Pending namesakes that became this type. Their authors' books still hold those ids. */
    mergedIds: uuid().array().notNull().default([]),
    avgRating: doublePrecision(),
    ratingCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('tea_types_approved_name').on(table.brandId, table.nameKey).where(isApproved),
    index().on(table.brandId, table.nameKey),
    index().on(table.authorId),
    index().on(table.createdAt).where(isPending),
  ],
);

export const sharedDoses = pgTable(
  'shared_doses',
  {
    ...reviewColumns(),
    typeId: uuid()
      .notNull()
      .references(() => teaTypes.id),
    recipe: jsonb().$type<Recipe & Milk>().notNull(),
  },
  (table) => [
    index().on(table.typeId, table.createdAt, table.id),
    index().on(table.authorId),
    index().on(table.createdAt).where(isPending),
  ],
);

export const typeRatings = pgTable(
  'type_ratings',
  {
    typeId: uuid()
      .notNull()
      .references(() => teaTypes.id, { onDelete: 'cascade' }),
    userId: memberId(),
    stars: integer().notNull(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.typeId, table.userId] }), index().on(table.userId)],
);
