import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Submission } from '@tea/core/api/community';
import { selectAccount } from './accountSlice';
import type { Failure } from './services/network/ApiError';
import type { RootState } from './store';

/** A submission stays on the device until the server has it. `failure` is its last try's. */
export type Unsent = {
  id: string;
  accountId: string;
  localTypeId: string;
  submission: Required<Submission>;
  failure?: Failure;
};

export const submissionSent = createAction('unsent/submissionSent');

export const unsentSlice = createSlice({
  name: 'unsent',
  initialState: [] as Unsent[],
  reducers: { unsentChanged: (_, { payload }: PayloadAction<Unsent[]>) => payload },
});

export const { unsentChanged } = unsentSlice.actions;

export const selectUnsent = createSelector(
  [(state: RootState) => state.unsent, selectAccount],
  (unsent, account) => unsent.filter(({ accountId }) => accountId === account?.id),
);
