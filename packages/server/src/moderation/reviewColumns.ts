import { text, uuid } from 'drizzle-orm/pg-core';

import type { Status } from '@tea/core/model/review';
import { users } from '../accounts/schema';
import { moment } from '../database/columns';

/** The columns of whatever members submit and moderators review. */
export const reviewColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  status: text().$type<Status>().notNull().default('pending'),
  authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  rejectionReason: text(),
  createdAt: moment().notNull().defaultNow(),
});
