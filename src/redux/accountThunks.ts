import type { accountRoutes, Proof } from '@tea/core/api/accounts';
import { accountText } from '@tea/core/text/messages/account';
import {
  MEMBERSHIP_KEY,
  membershipChanged,
  selectMembership,
  syncWanted,
  type Membership,
} from './accountSlice';
import { bookSwitched } from './events';
import { informed } from './noticeSlice';
import { selectOpenBook } from './services/database/records';
import { GUEST, readState, writeState } from './services/database/state';
import type { Sql } from './services/database/types';
import type { Client } from './services/network/createHttp';
import { forgetWhatIsSynced, hasGuestBook, moveBook, openBookOf } from './services/sync/owners';
import type { AppThunk } from './store';
import { syncNow, updateMembership } from './syncThunks';

export const accountClient =
  (accountId?: string): AppThunk<Client<typeof accountRoutes>> =>
  async (_dispatch, _getState, { loadNetwork }) =>
    (await loadNetwork()).http.clientOf(accountId);

/** `open` changes which book is open, and gives the membership that goes with it. */
const switchBook =
  (open: (sql: Sql) => Promise<Membership | null>): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.write(
      async (sql) => {
        const membership = await open(sql);
        await writeState(sql, MEMBERSHIP_KEY, membership);
        return [bookSwitched(await selectOpenBook(sql)), membershipChanged(membership)];
      },
      (actions) => actions.forEach((action) => dispatch(action)),
    );
  };

/** The same sign-in leads to a new account only if the old one was deleted, on another device. */
async function releaseDeletedAccount(sql: Sql, signInName: string, accountId: string) {
  const key = `accountOf:${signInName}`;
  const earlierId = await readState<string>(sql, key);
  if (earlierId && earlierId !== accountId) await moveBook(sql, earlierId, GUEST);
  await writeState(sql, key, accountId);
}

export const signIn =
  (proof: Proof): AppThunk =>
  async (dispatch, _getState, { loadNetwork }) => {
    const call = await dispatch(accountClient());
    const { account, ...tokens } = await call('POST /auth/session', { body: proof });
    await (await loadNetwork()).http.startSession({ ...tokens, accountId: account.id });
    await dispatch(
      switchBook(async (sql) => {
        const { id, email } = account;
        if (email) await releaseDeletedAccount(sql, `${proof.provider}:${email}`, id);
        await openBookOf(sql, id);
        await forgetWhatIsSynced(sql, id);
        const guestBook = (await hasGuestBook(sql)) ? 'toOffer' : 'empty';
        return { account, hasLapsed: false, guestBook };
      }),
    );
  };

export const uploadGuestBook = (): AppThunk => async (dispatch, getState) => {
  await dispatch(
    switchBook(async (sql) => {
      const membership = selectMembership(getState());
      if (membership) await moveBook(sql, GUEST, membership.account.id);
      return membership && { ...membership, guestBook: 'empty' };
    }),
  );
  dispatch(syncWanted());
};

export const submitDisplayName =
  (accountId: string, displayName: string): AppThunk =>
  async (dispatch) => {
    const call = await dispatch(accountClient(accountId));
    const account = await call('PUT /account/name', { body: { displayName } });
    await dispatch(updateMembership(accountId, { account }));
  };

const becomeGuest =
  (openGuestBook: (sql: Sql) => Promise<void>): AppThunk =>
  async (dispatch, _getState, { loadNetwork }) => {
    await dispatch(switchBook((sql) => openGuestBook(sql).then(() => null)));
    await (await loadNetwork()).http.endSession();
  };

/** The account's book and unsynced edits stay on the device, out of sight, for its next sign-in. */
export const signOut = () => becomeGuest((sql) => openBookOf(sql, GUEST));

export const deleteAccount =
  (accountId: string): AppThunk =>
  async (dispatch) => {
    // What other devices wrote belongs in the book that stays here.
    await dispatch(syncNow());
    const call = await dispatch(accountClient(accountId));
    await call('DELETE /account', {});
    await dispatch(becomeGuest((sql) => moveBook(sql, accountId, GUEST)));
    dispatch(informed(accountText.deleted));
  };
