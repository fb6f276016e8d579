import type { Book } from '../book/book';
import type { AnyRecord } from '../model/recordSet';
import type { Restore } from './createRestorer';

const liveIds = (rows: AnyRecord[]) =>
  new Set(rows.filter(({ deleted }) => !deleted).map(({ id }) => id));

/** The records to write. Nothing comes in under a parent that stays deleted. */
export function restoreBook(saved: Book, held: Book, restore: Restore): Book {
  const brands = restore(saved.brands, held.brands);
  const brandIds = liveIds([...held.brands, ...brands]);
  const types = restore(
    saved.types.filter(({ brandId }) => brandIds.has(brandId)),
    held.types,
  );
  const typeIds = liveIds([...held.types, ...types]);
  const doses = restore(
    saved.doses.filter(({ typeId }) => typeIds.has(typeId)),
    held.doses,
  );
  return { brands, types, doses };
}
