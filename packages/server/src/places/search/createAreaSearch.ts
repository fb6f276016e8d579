import { sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import type { Area } from '@tea/core/api/places';
import type { Db } from '../../database/database';
import { areaKeys } from '../schema';
import { nameKeys, queryKey } from './nameKeys';
import { EMIRATES, TOWNS } from './towns';

const MAX_RESULTS = 8;
// Several spellings of one area can match, so more rows are read than are shown.
const ROWS_OF_A_KIND = 2 * MAX_RESULTS;
const LAST_CHARACTER = '\u{10FFFF}';

const towns = TOWNS.flatMap(({ lat, lon, ...town }) =>
  (['ar', 'en'] as const).map((language) => {
    const emirate = EMIRATES[town.emirate]?.[language] ?? '';
    const name = town[language] ?? emirate;
    return { keys: nameKeys(name), area: { name, emirate, lat, lon } };
  }),
);

const isSame = (first: Area, second: Area) =>
  first.name === second.name && first.emirate === second.emirate;

/** Main towns come first, then districts, then landmarks. It reads a bounded run of one index. */
export function createAreaSearch(db: Db) {
  const { name, emirate, lat, lon, kind } = areaKeys;
  const key = sql`${areaKeys.key} collate "C"`;
  const matching = (wanted: typeof kind._.data) =>
    db
      .select({ name, emirate, lat, lon })
      .from(areaKeys)
      .where(
        sql`${kind} = ${wanted} and ${key} between ${sql.placeholder('from')} and ${sql.placeholder('to')}`,
      )
      .orderBy(key)
      .limit(ROWS_OF_A_KIND);
  const imported = unionAll(matching('settlement'), matching('landmark')).prepare('search_areas');

  return async function searchAreas(query: string): Promise<Area[]> {
    const from = queryKey(query);
    if (!from) return [];
    return towns
      .filter(({ keys }) => keys.some((townKey) => townKey.startsWith(from)))
      .map(({ area }) => area)
      .concat(await imported.execute({ from, to: from + LAST_CHARACTER }))
      .filter((area, index, all) => all.findIndex((other) => isSame(area, other)) === index)
      .slice(0, MAX_RESULTS);
  };
}
