import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import type { PlaceCategory } from '@tea/core/places/categories';
import type { Country } from '@tea/core/places/countries';
import type { LocalTime } from '@tea/core/places/localTime';
import { reviewColumns } from '../moderation/reviewColumns';

export const places = pgTable(
  'places',
  {
    ...reviewColumns(),
    name: text().notNull(),
    category: text().$type<PlaceCategory>().notNull(),
    countryCode: text().$type<Country>().notNull().default('AE'),
    lat: doublePrecision(),
    lon: doublePrecision(),
    address: text().notNull().default(''),
    hours: text().notNull().default(''),
    consented: boolean().notNull().default(false),
    phone: text(),
    instagram: text(),
    startsAt: text().$type<LocalTime>(),
    endsAt: text().$type<LocalTime>(),
    /** From the author to the moderators. It is never published. */
    note: text().notNull().default(''),
    /** How a later import knows the place again. */
    importKey: text().unique('places_import_key_unique'),
  },
  (table) => [
    index().on(table.status, table.createdAt),
    index().on(table.authorId),
    check('published_with_pin', sql`status <> 'published' or (lat, lon) is not null`),
    check(
      'home_published_with_consent',
      sql`status <> 'published' or category <> 'home-business' or consented`,
    ),
  ],
);

/** The address search's index: an imported area has one row for each key that finds it. */
export const areaKeys = pgTable(
  'area_keys',
  {
    /** The area's id at GeoNames. */
    area: integer().notNull(),
    key: text().notNull(),
    kind: text({ enum: ['settlement', 'landmark'] }).notNull(),
    name: text().notNull(),
    emirate: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [
    // In byte order, the keys that share a beginning lie together whatever the database's locale.
    index('area_keys_search_index').on(table.kind, sql`key collate "C"`),
  ],
);
