import type { Book } from '../book/book';
import type { Brand, TeaType } from '../model/records';
import { edited, tombstoned } from '../model/recordSet';
import { searchKey } from '../text/searchKey';

/** For each unsent row that has the name of a synced one, that one. */
function twinsAmong<Row extends Brand | TeaType>(
  rows: Row[],
  unsentIds: Set<string>,
  keyOf: (row: Row) => string,
) {
  const synced = new Map(
    rows.filter(({ id }) => !unsentIds.has(id)).map((row) => [keyOf(row), row]),
  );
  const twins = new Map<string, Row>();
  for (const row of rows) {
    const twin = unsentIds.has(row.id) && synced.get(keyOf(row));
    if (twin) twins.set(row.id, twin);
  }
  return twins;
}

/**
 * The edits that fold a brand or type into the one of that name that the account already has.
 * Only unsent ones are folded, since another device may be adding children to any other.
 */
export function foldTwins(book: Book, unsentIds: Set<string>, now: number) {
  const brandTwins = twinsAmong(book.brands, unsentIds, ({ name }) => searchKey(name));
  const brandIdOf = ({ brandId }: TeaType) => brandTwins.get(brandId)?.id ?? brandId;
  const typeTwins = twinsAmong(
    book.types,
    unsentIds,
    (type) => brandIdOf(type) + searchKey(type.name),
  );

  const brands = book.brands
    .filter(({ id }) => brandTwins.has(id))
    .map((row) => tombstoned(row, now));
  const types = book.types.flatMap((type) => {
    const twin = typeTwins.get(type.id);
    if (!twin)
      return brandTwins.has(type.brandId) ? edited(type, { brandId: brandIdOf(type) }, now) : [];
    const { communityTypeId } = type;
    const handsOnLink = communityTypeId && !twin.communityTypeId;
    return [
      tombstoned(type, now),
      ...(handsOnLink ? [edited(twin, { communityTypeId }, now)] : []),
    ];
  });
  return { brands, types, typeTwins };
}
