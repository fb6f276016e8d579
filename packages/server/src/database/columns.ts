import { timestamp } from 'drizzle-orm/pg-core';

/** Whole milliseconds, so that a value read into a `Date` still equals the stored one. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
