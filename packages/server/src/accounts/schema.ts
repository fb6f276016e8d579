import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../database/columns';

export type AppleGrant = { clientId: string; refreshToken: string };

/** Whatever belongs to a user refers to this table, with `onDelete` cascade or set null. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    issuer: text().notNull(),
    subject: text().notNull(),
    /** Only ever an address proven by an emailed code or verified by the provider. */
    email: text(),
    /** The approved name, and the only one that others may see. */
    displayName: text(),
    pendingDisplayName: text(),
    displayNameSubmittedAt: moment(),
    /** Why the last name was rejected. */
    displayNameRejection: text(),
    /** Kept only so that it can be revoked when the account is deleted. */
    appleGrant: jsonb().$type<AppleGrant>(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [unique().on(table.issuer, table.subject), index().on(table.email)],
);

export const moderators = pgTable('moderators', { email: text().primaryKey() });

export const sessions = pgTable(
  'sessions',
  {
    /** The hash of the part that all of a session's refresh tokens share. */
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    accessHash: text().notNull().unique('sessions_access_hash_unique'),
    refreshHash: text().notNull(),
    salt: text().notNull(),
    refreshedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

export const nonces = pgTable('nonces', {
  hash: text().primaryKey(),
  expiresAt: moment().notNull(),
});
