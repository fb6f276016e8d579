import { format } from 'date-fns/format';

import { BATCH_SIZE } from '@tea/core/backup/backup';
import { writeBackup, writeBrewBatch } from '@tea/core/backup/writeBackup';
import { writeCsvBatch, writeLogCsv } from '@tea/core/log/logCsv';
import type { Brew } from '@tea/core/model/records';
import { countBrewRows, selectLogPage } from './services/database/logQueries';
import { selectOpenBook } from './services/database/records';
import type { Sql } from './services/database/types';
import type { TextFile } from './services/files/types';
import { selectSettings, selectTranslator } from './settingsSlice';
import type { AppThunk } from './store';

type OnProgress = (share: number) => void;

async function writeLog(sql: Sql, write: (brews: Brew[]) => string, onProgress: OnProgress) {
  const total = await countBrewRows(sql);
  const batches: string[] = [];
  let brews = await selectLogPage(sql, { limit: BATCH_SIZE });
  while (brews.length > 0) {
    batches.push(write(brews));
    onProgress(Math.min(1, (batches.length * BATCH_SIZE) / total));
    brews = await selectLogPage(sql, { limit: BATCH_SIZE, after: brews.at(-1) });
  }
  return batches;
}

const dayOf = (at: number) => format(at, 'yyyy-MM-dd');

export const exportBackup =
  (onProgress: OnProgress): AppThunk<TextFile> =>
  (_, getState, { database, now }) =>
    database.read(async (sql) => {
      const book = await selectOpenBook(sql);
      const text = writeBackup(
        { ...book, exportedAt: now(), settings: selectSettings(getState()) },
        await writeLog(sql, writeBrewBatch, onProgress),
      );
      return { name: `tea-backup-${dayOf(now())}.json`, mimeType: 'application/json', text };
    });

export const exportLog =
  (onProgress: OnProgress): AppThunk<TextFile> =>
  (_, getState, { database, now }) =>
    database.read(async (sql) => {
      const t = selectTranslator(getState());
      const batches = await writeLog(sql, (brews) => writeCsvBatch(t, brews), onProgress);
      const text = writeLogCsv(t, batches);
      return { name: `tea-log-${dayOf(now())}.csv`, mimeType: 'text/csv', text };
    });
