import { expect, test } from 'vitest';

import { sampleBackup } from '@tea/core/backup/testing/sampleBackup';
import { createDatabase } from '@/redux/services/database/createDatabase';
import { selectLoggedTypes, selectLogPage } from '@/redux/services/database/logQueries';
import { openTestSql } from '@/redux/services/testing/openTestSql';

const [after] = sampleBackup().brews;

async function planOf(query) {
  const sql = await openTestSql();
  await createDatabase(sql);
  const steps = await query({
    getAllAsync: (source, params) => sql.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, params),
  });
  return steps.map(({ detail }) => detail).join('\n');
}

test.each([undefined, after.typeId])(
  'a page seeks to its place in the log (type %s)',
  async (typeId) => {
    const plan = await planOf((sql) => selectLogPage(sql, { limit: 40, typeId, after }));
    expect(plan).toContain(`(owner=? AND ${typeId ? 'typeId=? AND ' : ''}brewedAt<?)`);
    expect(plan).not.toContain('TEMP B-TREE FOR ORDER BY');
  },
);

test("the filter's types are found without reading every brew", async () => {
  const plan = await planOf(selectLoggedTypes);
  expect(plan).toContain('COVERING INDEX brews_by_type');
  expect(plan).not.toContain('SCAN brews');
});
