import type { RecordKind } from '../model/recordSet';

/** `position` counts from 1. */
type Entry = { kind: RecordKind; position: number };

export type BackupFault =
  | { fault: 'tooLarge' }
  | { fault: 'notText' | 'empty' | 'cutOff' | 'malformed' | 'foreign' | 'newer' }
  | { fault: 'repeated' | 'orphan'; entry: Entry }
  | { fault: 'badField'; entry?: Entry; field: string; problem: string };
