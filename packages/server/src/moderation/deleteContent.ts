import { inArray, type SQL } from 'drizzle-orm';

import type { ContentKind } from '@tea/core/model/review';
import type { Db } from '../database/database';
import { contentTables } from './contentTables';
import { reports } from './schema';

/** Deletes rows with the reports on them, which no foreign key can follow. Gives their ids. */
export async function deleteContent(tx: Db, kind: ContentKind, where: SQL | undefined) {
  const table = contentTables[kind];
  const ids = (await tx.delete(table).where(where).returning({ id: table.id })).map(({ id }) => id);
  await tx.delete(reports).where(inArray(reports.targetId, ids));
  return ids;
}
