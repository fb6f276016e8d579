import { OperatorError } from '../../OperatorError';
import type { InBatches } from './createProgress';

const MAX_FAULTS = 20;

export type Row = { line: number; cells: string[] };

export const isFilled = (cells: string[]) => cells.some((cell) => cell.trim());

/** What is wrong with one row of a file. */
export class RowFault extends Error {}

/** Reads every row, or else fails and names the bad ones by line. */
export async function readRows<Item>(rows: Row[], read: (row: Row) => Item, inBatches: InBatches) {
  const items: Item[] = [];
  const faults: string[] = [];
  const refusal = (...more: string[]) =>
    new OperatorError([...faults, ...more, 'Nothing was imported.'].join('\n'));

  for await (const batch of inBatches('Checking rows', rows)) {
    for (const row of batch) {
      try {
        items.push(read(row));
      } catch (error) {
        if (!(error instanceof RowFault)) throw error;
        if (faults.length === MAX_FAULTS) throw refusal('There are more bad rows after these.');
        faults.push(`Line ${row.line}: ${error.message}.`);
      }
    }
  }
  if (faults.length > 0) throw refusal();
  return items;
}
