import type { RecordKind, RecordOf } from '../model/recordSet';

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
