import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@tea/core/api/accounts';
import type { SocketEvent } from '@tea/core/api/events';
import { bookSwitched, committed } from './events';

/** Whose book is open. It stays open when the session lapses, and only stops syncing. */
export type Membership = {
  account: Account;
  hasLapsed: boolean;
  guestBook: 'empty' | 'toOffer' | 'declined';
};

export const MEMBERSHIP_KEY = 'membership';

type SyncStatus = 'synced' | 'waiting' | 'failed';

type AccountState = {
  membership: Membership | null;
  syncStatus: SyncStatus;
  /** How many records the running sync has moved. */
  syncProgress: number;
};

const initialState: AccountState = { membership: null, syncStatus: 'waiting', syncProgress: 0 };

export const socketEventReceived = createAction<SocketEvent>('account/socketEventReceived');
export const syncWanted = createAction('account/syncWanted');

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    membershipChanged(state, { payload }: PayloadAction<Membership | null>) {
      state.membership = payload;
    },
    syncProgressed(state, { payload }: PayloadAction<number>) {
      state.syncProgress = payload;
    },
    syncEnded(state, { payload }: PayloadAction<SyncStatus>) {
      state.syncStatus = payload;
      state.syncProgress = 0;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(bookSwitched, (state) => {
        state.syncStatus = 'waiting';
        state.syncProgress = 0;
      })
      .addCase(committed, (state, { payload }) => {
        if (payload.records) state.syncStatus = 'waiting';
      }),
  selectors: {
    selectMembership: ({ membership }) => membership,
    selectAccount: ({ membership }) =>
      membership && !membership.hasLapsed ? membership.account : null,
    selectSyncStatus: ({ syncStatus }) => syncStatus,
    selectSyncProgress: ({ syncProgress }) => syncProgress,
  },
});

export const { membershipChanged, syncProgressed, syncEnded } = accountSlice.actions;
export const { selectMembership, selectAccount, selectSyncStatus, selectSyncProgress } =
  accountSlice.selectors;
