import type { UnknownAction } from '@reduxjs/toolkit';

import type { Stamps } from '@tea/core/book/book';
import { commonText } from '@tea/core/text/messages/common';
import { committed, type Change } from './events';
import { failed } from './noticeSlice';
import { putRecords } from './services/database/records';
import { writeState } from './services/database/state';
import type { Sql } from './services/database/types';
import type { AppThunk, RootState } from './store';

export type CommitContext = Stamps & { sql: Sql; state: RootState };

/** The one path for database writes: a transaction on the newest state, then one action. */
export const transact =
  (work: (context: CommitContext) => Promise<UnknownAction | null>): AppThunk =>
  async (dispatch, getState, { database, now, newId }) => {
    await database.write(
      (sql) => work({ sql, state: getState(), now: now(), newId }),
      (action) => action && dispatch(action),
    );
  };

/** Stores a user's change; a null plan stores nothing. If it fails, it says so and gives false. */
export const commit =
  (plan: (context: CommitContext) => Change | null | Promise<Change | null>): AppThunk<boolean> =>
  async (dispatch) => {
    const store = async (context: CommitContext) => {
      const change = await plan(context);
      if (change?.records) await putRecords(context.sql, change.records, 'unsynced');
      if (change?.steep !== undefined) await writeState(context.sql, 'steep', change.steep);
      return change && committed(change);
    };
    try {
      await dispatch(transact(store));
      return true;
    } catch (error) {
      console.error(error);
      dispatch(failed(commonText.saveFailed));
      return false;
    }
  };
