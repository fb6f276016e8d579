import type { UnknownAction } from '@reduxjs/toolkit';

import type { Stamps } from '@tea/core/book/book';
import { commonText } from '@tea/core/text/messages/common';
import { committed, type Change } from './events';
import { failed } from './noticeSlice';
import { putRecords } from './services/database/records';
import { writeState } from './services/database/state';
import { writeLastChanges } from './services/database/tasteQueries';
import type { Sql } from './services/database/types';
import type { AppThunk, RootState } from './store';

export type CommitContext = Stamps & { sql: Sql; state: RootState };

/** Runs in the same tick as the action, so one render shows both the change and the next screen. */
export type OnStored = () => void;

/** The one path for database writes: a transaction on the newest state, then one action. */
export const transact =
  (
    work: (context: CommitContext) => Promise<UnknownAction | null>,
    onStored?: OnStored,
  ): AppThunk =>
  async (dispatch, getState, { database, now, newId }) => {
    await database.write(
      (sql) => work({ sql, state: getState(), now: now(), newId }),
      (action) => {
        if (!action) return;
        dispatch(action);
        onStored?.();
      },
    );
  };

type Plan = (context: CommitContext) => Change | null | Promise<Change | null>;

/** Stores a user's change; a null plan stores nothing. If it fails, it says so and gives false. */
export const commit =
  (plan: Plan, onStored?: OnStored): AppThunk<boolean> =>
  async (dispatch) => {
    const store = async (context: CommitContext) => {
      const change = await plan(context);
      if (change?.records) await putRecords(context.sql, change.records, 'unsynced');
      if (change?.lastChanges) await writeLastChanges(context.sql, change.lastChanges);
      if (change?.steep !== undefined) await writeState(context.sql, 'steep', change.steep);
      return change && committed(change);
    };
    try {
      await dispatch(transact(store, onStored));
      return true;
    } catch (error) {
      console.error(error);
      dispatch(failed(commonText.saveFailed));
      return false;
    }
  };
