import { and, eq, ne, or } from 'drizzle-orm';

import type { Submission } from '@tea/core/api/community';
import type { Milk, Recipe } from '@tea/core/model/recipe';
import type { Status } from '@tea/core/model/review';
import { searchKey } from '@tea/core/text/searchKey';
import type { Db } from '../database/database';
import { onlyRow } from '../database/onlyRow';
import { isPublishedOrOwn } from '../moderation/visibility';
import { spendQuota } from '../quotas/spendQuota';
import { brandColumns, nameColumns } from './nameColumns';
import { brands, sharedDoses, teaTypes } from './schema';

type Entry = { id: string; status: Status; isNew?: true };

const added = (rows: Entry[]): Entry => ({ ...onlyRow(rows), isNew: true });

/** Another member's pending namesake is not joined: it is private until approval merges the two. */
const isNamesake = (table: typeof brands | typeof teaTypes, authorId: string, name: string) =>
  and(
    eq(table.nameKey, searchKey(name)),
    or(isPublishedOrOwn(table, authorId), eq(table.status, 'hidden')),
  );

async function joinBrand(tx: Db, authorId: string, name: string): Promise<Entry> {
  const [known] = await tx
    .select()
    .from(brands)
    .where(isNamesake(brands, authorId, name));
  const brand = { authorId, ...brandColumns(name) };
  return known ?? added(await tx.insert(brands).values(brand).returning());
}

async function joinType(tx: Db, authorId: string, brandId: string, name: string): Promise<Entry> {
  const [known] = await tx
    .select()
    .from(teaTypes)
    .where(and(eq(teaTypes.brandId, brandId), isNamesake(teaTypes, authorId, name)));
  const type = { authorId, brandId, ...nameColumns(name) };
  return known ?? added(await tx.insert(teaTypes).values(type).returning());
}

async function joinDose(
  tx: Db,
  authorId: string,
  typeId: string,
  recipe: Recipe & Milk,
): Promise<Entry> {
  const [known] = await tx
    .select()
    .from(sharedDoses)
    .where(
      and(
        eq(sharedDoses.authorId, authorId),
        eq(sharedDoses.typeId, typeId),
        eq(sharedDoses.recipe, recipe),
        ne(sharedDoses.status, 'rejected'),
      ),
    );
  const dose = { authorId, typeId, recipe };
  return known ?? added(await tx.insert(sharedDoses).values(dose).returning());
}

/** Sending the same again adds nothing, so a submission whose reply was lost can be repeated. */
export async function submit(
  tx: Db,
  authorId: string,
  { brandName, typeName, recipe }: Submission,
) {
  const brand = await joinBrand(tx, authorId, brandName);
  const type = typeName ? await joinType(tx, authorId, brand.id, typeName) : null;
  const dose = type && recipe ? await joinDose(tx, authorId, type.id, recipe) : null;

  const last = dose ?? type ?? brand;
  if (last.isNew) await spendQuota(tx, authorId, 'submissions');
  return {
    brandId: brand.id,
    typeId: type?.id ?? null,
    doseId: dose?.id ?? null,
    status: last.status === 'published' ? last.status : ('pending' as const),
  };
}
