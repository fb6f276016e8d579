import type { AnyRecord } from '../model/recordSet';

const contentOf = (record: AnyRecord) => JSON.stringify(record, Object.keys(record).sort());

export const isSameVersion = (one: AnyRecord, other: Record<string, unknown>) =>
  Object.entries(one).every(([field, value]) =>
    Array.isArray(value) ? String(value) === String(other[field]) : value === other[field],
  );

/**
 * Of two versions of a record, the one to keep: the later, then a delete, then by content.
 * The order of arrival never matters, so the app and the server choose alike.
 */
export function merge<Row extends AnyRecord>(held: Row, incoming: Row): Row {
  const lead =
    incoming.updatedAt - held.updatedAt ||
    Number(incoming.deleted) - Number(held.deleted) ||
    Number(contentOf(incoming) > contentOf(held));
  return lead > 0 ? incoming : held;
}
