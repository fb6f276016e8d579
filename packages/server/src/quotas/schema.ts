import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const quotas = pgTable(
  'quotas',
  {
    /** A user's id or an email address. */
    holder: text().notNull(),
    name: text().notNull(),
    day: date().notNull(),
    used: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.holder, table.name, table.day] })],
);
