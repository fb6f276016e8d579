import type { Recipe } from '@tea/core/model/recipe';
import { ratedBrewOf } from '@tea/core/taste/verdict';
import { selectRecords } from './records';
import { writeState } from './state';
import type { Sql } from './types';

const TEACHES = "deleted = 0 AND forGuests = 0 AND ratings <> '[]' AND doseId = ?";

export async function readBrew(sql: Sql, brewId: string) {
  const [brew] = await selectRecords(sql, 'brews', 'deleted = 0 AND id = ?', [brewId]);
  return brew ?? null;
}

/** A dose's latest rated brews, oldest first. */
export async function readLatestRated(
  sql: Sql,
  doseId: string,
  count: number,
  before = Number.MAX_SAFE_INTEGER,
) {
  const clause = `${TEACHES} AND brewedAt < ? ORDER BY brewedAt DESC LIMIT ?`;
  const brews = await selectRecords(sql, 'brews', clause, [doseId, before, count]);
  return brews.reverse().map(ratedBrewOf);
}

export async function readFirstRated(sql: Sql, doseId: string, count: number) {
  const brews = await selectRecords(sql, 'brews', `${TEACHES} ORDER BY brewedAt LIMIT ?`, [
    doseId,
    count,
  ]);
  return brews.map(ratedBrewOf);
}

/** The newest unrated brew. A later pot of the same dose takes its place, so cards never pile up. */
export async function readAwaitingBrew(sql: Sql) {
  const [brew] = await selectRecords(
    sql,
    'brews',
    `awaitsRating = 1 AND deleted = 0 AND NOT EXISTS (
       SELECT 1 FROM brews AS later
       WHERE later.owner = brews.owner AND later.doseId = brews.doseId
         AND later.brewedAt > brews.brewedAt AND later.deleted = 0 AND later.forGuests = 0)
     ORDER BY brewedAt DESC LIMIT 1`,
  );
  return brew ?? null;
}

/** What a dose's last rating did to it. It stays on this device, for Undo. */
type LastChange = { brewId: string; before: Recipe; after: Recipe; seen: boolean };

/** By dose id. */
export type LastChanges = Record<string, LastChange | null>;

const LAST_CHANGE = 'lastChange:';

export async function readLastChanges(sql: Sql): Promise<LastChanges> {
  const rows = await sql.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM state WHERE key GLOB ?',
    [`${LAST_CHANGE}*`],
  );
  return Object.fromEntries(
    rows.map(({ key, value }) => [key.slice(LAST_CHANGE.length), JSON.parse(value)]),
  );
}

export async function writeLastChanges(sql: Sql, changes: LastChanges) {
  for (const [doseId, change] of Object.entries(changes))
    await writeState(sql, LAST_CHANGE + doseId, change);
}
