import { openTestSql } from '../testing/openTestSql';
import { createDatabase } from './createDatabase';
import { readState, writeState } from './state';

test('a database from a newer version is refused and left as it is', async () => {
  const sql = await openTestSql();
  await sql.execAsync('CREATE TABLE future (x); PRAGMA user_version = 999');
  const before = sql.fileBytes();
  await expect(createDatabase(sql)).rejects.toMatchObject({ fault: 'fromNewerVersion' });
  expect(sql.fileBytes()).toEqual(before);
});

test('a file that is no database is refused', async () => {
  const sql = await openTestSql(new Uint8Array(4096).fill(7));
  await expect(createDatabase(sql)).rejects.toThrow('not a database');
});

test('writes that overlap run one after another, and a failed one leaves nothing', async () => {
  const database = await createDatabase(await openTestSql());
  const count = (fails) =>
    database.write(async (sql) => {
      await writeState(sql, 'count', (await readState(sql, 'count')) + 1);
      if (fails) throw new Error('disk full');
    });
  await Promise.allSettled([count(false), count(true), count(false)]);
  expect(await database.read((sql) => readState(sql, 'count'))).toBe(2);
});
