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

test('a write is prepared once, and again after it has failed', async () => {
  const file = await openTestSql();
  const database = await createDatabase(file);
  const prepare = jest.spyOn(file, 'prepareAsync');
  const write = (value) => database.write((sql) => writeState(sql, 'count', value));
  await write(1);
  await write(2);
  jest.spyOn(file, 'runAsync').mockRejectedValueOnce(new Error('disk full'));
  await expect(write(3)).rejects.toThrow('disk full');
  expect(prepare).toHaveBeenCalledTimes(1);

  await write(3);
  expect(prepare).toHaveBeenCalledTimes(2);
  expect(await database.read((sql) => readState(sql, 'count'))).toBe(3);
});
