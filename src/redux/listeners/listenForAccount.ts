import type { UnknownAction } from '@reduxjs/toolkit';

import {
  MEMBERSHIP_KEY,
  membershipChanged,
  selectAccount,
  selectSyncStatus,
  socketEventReceived,
  syncWanted,
  type Membership,
} from '../accountSlice';
import { committed, launched } from '../events';
import { readState } from '../services/database/state';
import { failureOf } from '../services/network/ApiError';
import { backoffMs } from '../services/network/backoffMs';
import { hearOfInjections } from '../sliceInjection';
import type { RootState, StartListening } from '../store';
import { syncAccount, syncNow, updateMembership } from '../syncThunks';

/** Edits that come close together go in one push. */
const GATHER_MS = 200;

const accountChanged = (_: UnknownAction, state: RootState, before: RootState) =>
  selectAccount(state)?.id !== selectAccount(before)?.id;

const callsForSync = (action: UnknownAction) =>
  syncWanted.match(action) || (committed.match(action) && action.payload.records !== undefined);

export function listenForAccount(listen: StartListening) {
  listen({
    actionCreator: launched,
    effect: async (_, { dispatch, extra }) => {
      hearOfInjections(dispatch);
      const stored = await extra.database.read((sql) => readState<Membership>(sql, MEMBERSHIP_KEY));
      if (stored) dispatch(membershipChanged(stored));
    },
  });

  listen({
    predicate: accountChanged,
    effect: async (_, { cancelActiveListeners, condition, dispatch, extra, getState, pause }) => {
      cancelActiveListeners();
      const accountId = selectAccount(getState())?.id;
      if (!accountId) return;
      const wantSync = () => void dispatch(syncWanted());
      wantSync();
      const { http, onReconnect, watchSocket } = await pause(extra.loadNetwork());
      const stops = [
        http.onLapse((id) => dispatch(updateMembership(id, { hasLapsed: true })).catch(failureOf)),
        watchSocket(accountId, (event) => dispatch(socketEventReceived(event))),
        onReconnect(wantSync),
        extra.onForeground(wantSync),
      ];
      await condition(accountChanged).finally(() => stops.forEach((stop) => stop()));
    },
  });

  // `ready` means that the socket is back, and anything may have been missed.
  listen({
    actionCreator: socketEventReceived,
    effect: async ({ payload: { type } }, { dispatch }) => {
      if (type === 'ready' || type === 'sync') dispatch(syncWanted());
      if (type !== 'sync') await dispatch(syncAccount()).catch(failureOf);
    },
  });

  listen({
    predicate: (action, state) => callsForSync(action) && selectAccount(state) !== null,
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(GATHER_MS);
      for (let failures = 0; selectAccount(getState()); failures += 1) {
        await dispatch(syncNow());
        if (selectSyncStatus(getState()) === 'synced') return;
        await delay(backoffMs(failures));
      }
    },
  });
}
