import { and, eq, inArray } from 'drizzle-orm';

import type { Submitted } from '@tea/core/api/moderation';
import type { ContentKind } from '@tea/core/model/review';
import { brands, sharedDoses, teaTypes } from '../community/schema';
import type { Db } from '../database/database';
import { onlyRow } from '../database/onlyRow';
import { assertPublishable } from '../places/assertPublishable';
import { notifyUser } from '../socket/notices';
import { contentTables } from './contentTables';
import { decideName } from './decideName';
import { moveContent } from './moveContent';
import { stillOpen } from './stillOpen';

type Namesake = { id: string; authorId: string | null };

/** Tells the authors of pending namesakes that theirs is published, and gives the ids to merge. */
async function announceMerge(tx: Db, kind: ContentKind, id: string, namesakes: Namesake[]) {
  const event = { type: 'moderation', kind, id, status: 'published', reason: null } as const;
  for (const { authorId } of namesakes) if (authorId) await notifyUser(tx, authorId, event);
  return namesakes.map((namesake) => namesake.id);
}

const isPendingNamesake = (table: typeof brands | typeof teaTypes, nameKey: string) =>
  and(eq(table.nameKey, nameKey), eq(table.status, 'pending'));

async function settleBrand(tx: Db, id: string) {
  const { nameKey } = onlyRow(await tx.select().from(brands).where(eq(brands.id, id)));
  const namesakes = await tx.select().from(brands).where(isPendingNamesake(brands, nameKey));
  const mergedIds = await announceMerge(tx, 'brand', id, namesakes);
  await tx.update(teaTypes).set({ brandId: id }).where(inArray(teaTypes.brandId, mergedIds));
  await tx.delete(brands).where(inArray(brands.id, mergedIds));
}

async function settleType(tx: Db, id: string) {
  const { brandId, nameKey } = onlyRow(await tx.select().from(teaTypes).where(eq(teaTypes.id, id)));
  await publish(tx, 'brand', brandId);
  const namesakes = await tx
    .select()
    .from(teaTypes)
    .where(and(eq(teaTypes.brandId, brandId), isPendingNamesake(teaTypes, nameKey)));
  const mergedIds = await announceMerge(tx, 'type', id, namesakes);
  await tx.update(sharedDoses).set({ typeId: id }).where(inArray(sharedDoses.typeId, mergedIds));
  await tx.delete(teaTypes).where(inArray(teaTypes.id, mergedIds));
  await tx.update(teaTypes).set({ mergedIds }).where(eq(teaTypes.id, id));
}

async function settleDose(tx: Db, id: string) {
  const { typeId } = onlyRow(await tx.select().from(sharedDoses).where(eq(sharedDoses.id, id)));
  await publish(tx, 'type', typeId);
}

const SETTLE = { brand: settleBrand, type: settleType, dose: settleDose, place: undefined };

async function publish(tx: Db, kind: ContentKind, id: string): Promise<string[]> {
  const isThis = eq(contentTables[kind].id, id);
  const moved = await moveContent(tx, kind, isThis, { from: ['pending'], to: 'published' });
  if (moved.length > 0) await SETTLE[kind]?.(tx, id);
  return moved;
}

/**
 * Publishes a pending item, with the pending type and brand above it. Other members' pending
 * brands and types of the same name are merged into these, so a name is never published twice.
 */
export async function approve(tx: Db, item: Submitted) {
  if (item.kind === 'name') return decideName(tx, item.id, item.name, null);
  if (item.kind === 'place') await assertPublishable(tx, item.id);
  stillOpen(await publish(tx, item.kind, item.id));
}
