import {
  RECORD_KINDS,
  type AnyRecord,
  type RecordKind,
  type RecordOf,
  type RecordSet,
} from '../model/recordSet';

/** A record as it travels. */
export type SyncRecord = {
  [Kind in RecordKind]: { kind: Kind; record: RecordOf[Kind] };
}[RecordKind];

export const MAX_PUSH_RECORDS = 200;

/** A brew has no parent: it outlives its dose. */
export function parentIdOf({ kind, record }: SyncRecord): string | null {
  if (kind === 'types') return record.brandId;
  return kind === 'doses' ? record.typeId : null;
}

export const restated = (entry: SyncRecord, changes: { updatedAt: number; deleted?: boolean }) =>
  ({ kind: entry.kind, record: { ...entry.record, ...changes } }) as SyncRecord;

/** Parents come before their children. */
export const entriesOf = (records: RecordSet) =>
  RECORD_KINDS.flatMap((kind) =>
    (records[kind] ?? []).map((record) => ({ kind, record }) as SyncRecord),
  );

export function recordSetOf(entries: SyncRecord[]): RecordSet {
  const records: { [Kind in RecordKind]?: AnyRecord[] } = {};
  for (const { kind, record } of entries) (records[kind] ??= []).push(record);
  return records as RecordSet;
}
