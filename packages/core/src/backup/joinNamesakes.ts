import type { Book } from '../book/book';
import { searchKey } from '../text/searchKey';
import type { Backup } from './backup';

/** For each row that is not held but has a namesake, the namesake's id. */
function aliasesOf<Row extends { id: string }>(
  rows: Row[],
  held: Row[],
  keyOf: (row: Row) => string,
) {
  const heldIds = new Set(held.map(({ id }) => id));
  const idsByKey = new Map(held.map((row) => [keyOf(row), row.id]));
  return new Map(
    rows.filter(({ id }) => !heldIds.has(id)).map((row) => [row.id, idsByKey.get(keyOf(row))]),
  );
}

/** A brand or type that was typed in again takes the backup's doses, rather than getting a twin. */
export function joinNamesakes(backup: Backup, book: Book): Backup {
  const brandAliases = aliasesOf(backup.brands, book.brands, ({ name }) => searchKey(name));
  const types = backup.types.map((type) => ({
    ...type,
    brandId: brandAliases.get(type.brandId) ?? type.brandId,
  }));
  const typeAliases = aliasesOf(
    types,
    book.types,
    ({ brandId, name }) => brandId + searchKey(name),
  );
  const moved = <Row extends { typeId: string | null }>(row: Row): Row => {
    const typeId = row.typeId && typeAliases.get(row.typeId);
    return typeId ? { ...row, typeId } : row;
  };
  return {
    ...backup,
    brands: backup.brands.filter(({ id }) => !brandAliases.get(id)),
    types: types.filter(({ id }) => !typeAliases.get(id)),
    doses: backup.doses.map(moved),
    brews: backup.brews.map(moved),
  };
}
