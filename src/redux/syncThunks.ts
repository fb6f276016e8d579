import type { UnknownAction } from '@reduxjs/toolkit';

import type { accountRoutes } from '@tea/core/api/accounts';
import {
  MEMBERSHIP_KEY,
  membershipChanged,
  selectAccount,
  selectMembership,
  syncEnded,
  syncProgressed,
  type Membership,
} from './accountSlice';
import { transact } from './commit';
import { recordsArrived } from './events';
import { writeState } from './services/database/state';
import { failureOf } from './services/network/ApiError';
import type { AppThunk } from './store';

/** Never fails: the sync line shows how it went. */
export const syncNow =
  (): AppThunk =>
  async (dispatch, getState, { database, now, loadNetwork }) => {
    const accountId = selectAccount(getState())?.id;
    if (!accountId) return;
    const report = (action: UnknownAction) =>
      selectAccount(getState())?.id === accountId && dispatch(action);
    try {
      const { sync } = await loadNetwork();
      const status = await sync({
        accountId,
        database,
        now,
        onArrived: (records) => dispatch(recordsArrived(records)),
        onProgress: (count) => report(syncProgressed(count)),
      });
      report(syncEnded(status));
    } catch (error) {
      const { code } = failureOf(error);
      report(syncEnded(code === 'offline' || code === 'timedOut' ? 'waiting' : 'failed'));
    }
  };

/** Does nothing if another book has been opened meanwhile. */
export const updateMembership = (accountId: string, changes: Partial<Membership>) =>
  transact(async ({ sql, state }) => {
    const current = selectMembership(state);
    if (current?.account.id !== accountId) return null;
    const membership = { ...current, ...changes };
    await writeState(sql, MEMBERSHIP_KEY, membership);
    return membershipChanged(membership);
  });

/** Picks up a reviewed name or a changed role. */
export const syncAccount =
  (): AppThunk =>
  async (dispatch, getState, { loadNetwork }) => {
    const accountId = selectAccount(getState())?.id;
    if (!accountId) return;
    const { http } = await loadNetwork();
    const account = await http.clientOf<typeof accountRoutes>(accountId)('GET /account', {});
    await dispatch(updateMembership(accountId, { account }));
  };
