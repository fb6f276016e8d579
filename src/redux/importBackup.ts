import { BATCH_SIZE, type Backup } from '@tea/core/backup/backup';
import { createRestorer, type Tally } from '@tea/core/backup/createRestorer';
import { joinNamesakes } from '@tea/core/backup/joinNamesakes';
import { restoreBook } from '@tea/core/backup/restoreBook';
import { restoreSettings } from '@tea/core/backup/restoreSettings';
import type { Brew } from '@tea/core/model/records';
import { selectBook } from './bookSlice';
import { transact, type CommitContext } from './commit';
import { committed } from './events';
import { putRecords, selectByIds, selectRecords } from './services/database/records';
import { changeSettings, selectSettings } from './settingsSlice';
import type { AppThunk } from './store';

type Options = { bringBack: boolean; onProgress?: (share: number) => void };

/** Merges a backup in one transaction, past the free limits. If it fails, nothing has changed. */
export const importBackup =
  (backup: Backup, { bringBack, onProgress }: Options): AppThunk<Tally> =>
  async (dispatch, getState, { now }) => {
    const { restore, tally } = createRestorer({ bringBack, now: now() });

    async function mergeRecords({ sql, state }: CommitContext) {
      const saved = joinNamesakes(backup, selectBook(state));
      const held = {
        brands: await selectRecords(sql, 'brands', 'TRUE'),
        types: await selectRecords(sql, 'types', 'TRUE'),
        doses: await selectRecords(sql, 'doses', 'TRUE'),
      };
      const book = {
        ...restoreBook(saved, held, restore),
        vessels: restore(saved.vessels, await selectRecords(sql, 'vessels', 'TRUE')),
      };
      await putRecords(sql, book, 'unsynced');

      const brews: Brew[] = [];
      for (let done = 0; done < saved.brews.length; done += BATCH_SIZE) {
        onProgress?.(done / saved.brews.length);
        const batch = saved.brews.slice(done, done + BATCH_SIZE);
        const ids = batch.map(({ id }) => id);
        const restored = restore(batch, await selectByIds(sql, 'brews', ids));
        await putRecords(sql, { brews: restored }, 'unsynced');
        brews.push(...restored);
      }
      return committed({ records: { ...book, brews } });
    }

    await dispatch(transact(mergeRecords));
    await dispatch(changeSettings(restoreSettings(backup.settings, selectSettings(getState()))));
    return tally;
  };
