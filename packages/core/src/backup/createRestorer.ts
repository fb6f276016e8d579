import { edited, type AnyRecord } from '../model/recordSet';

export type Tally = { added: number; updated: number; broughtBack: number };

/** Decides which of a backup's records to write, and counts them. It never deletes. */
export function createRestorer({ bringBack, now }: { bringBack: boolean; now: number }) {
  const tally: Tally = { added: 0, updated: 0, broughtBack: 0 };

  function restoreOne<Row extends AnyRecord>(saved: Row, held: Row | undefined): Row | undefined {
    if (!held) {
      if (!saved.deleted) tally.added += 1;
      // It keeps its old stamp, so that it cannot outrank a newer edit that a sync has yet to bring.
      return saved;
    }
    const wanted = held.deleted ? bringBack : saved.updatedAt > held.updatedAt;
    if (saved.deleted || !wanted) return undefined;
    tally[held.deleted ? 'broughtBack' : 'updated'] += 1;
    // Stamped past the delete, or the next sync would delete it again.
    return held.deleted ? edited(held, saved, now) : saved;
  }

  /** `held` is the device's versions of the same records, tombstones included. */
  function restore<Row extends AnyRecord>(saved: Row[], held: Row[]): Row[] {
    const heldById = new Map(held.map((row) => [row.id, row]));
    return saved.flatMap((row) => restoreOne(row, heldById.get(row.id)) ?? []);
  }

  return { tally, restore };
}

export type Restore = ReturnType<typeof createRestorer>['restore'];
