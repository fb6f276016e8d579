import type { Brand, Brew, Dose, TeaType, Vessel } from './records';

export type RecordOf = { brands: Brand; types: TeaType; doses: Dose; brews: Brew; vessels: Vessel };
export type RecordKind = keyof RecordOf;
export type AnyRecord = RecordOf[RecordKind];

/** Parents come before their children. */
export const RECORD_KINDS = ['brands', 'types', 'doses', 'brews', 'vessels'] as const;

/** Whole records that are written together. A delete is a record with `deleted` set. */
export type RecordSet = { [Kind in RecordKind]?: RecordOf[Kind][] };

/** An edit outranks the version it replaces even when the clock has gone back. */
export function edited<Row extends AnyRecord>(row: Row, changes: Partial<Row>, now: number): Row {
  return { ...row, ...changes, updatedAt: Math.max(now, row.updatedAt + 1) };
}

export function tombstoned<Row extends AnyRecord>(row: Row, now: number): Row {
  return { ...edited(row, {}, now), deleted: true };
}
