import type { communityRoutes } from '@tea/core/api/community';
import { edited } from '@tea/core/model/recordSet';
import { commonText } from '@tea/core/text/messages/common';
import { communityNoticeText } from '@tea/core/text/messages/communityNotices';
import { selectBook } from './bookSlice';
import { commit, transact } from './commit';
import { failed, informed } from './noticeSlice';
import { readState, writeState } from './services/database/state';
import { failureOf } from './services/network/ApiError';
import type { AppThunk } from './store';
import { selectUnsent, submissionSent, unsentChanged, type Unsent } from './unsentSlice';

const UNSENT_KEY = 'unsent';

export const loadUnsent =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const stored = await database.read((sql) => readState<Unsent[]>(sql, UNSENT_KEY));
    if (stored) dispatch(unsentChanged(stored));
  };

const changeUnsent =
  (change: (all: Unsent[]) => Unsent[]): AppThunk<boolean> =>
  async (dispatch) => {
    try {
      await dispatch(
        transact(async ({ sql, state }) => {
          const unsent = change(state.unsent);
          await writeState(sql, UNSENT_KEY, unsent);
          return unsentChanged(unsent);
        }),
      );
      return true;
    } catch {
      dispatch(failed(commonText.saveFailed));
      return false;
    }
  };

export const dropUnsent = (id: string) =>
  changeUnsent((all) => all.filter((each) => each.id !== id));

/** Records which community type a type of the book is. A rating looks for brews by this. */
export const linkType = (localTypeId: string, communityTypeId: string | null) =>
  commit(({ state, now }) => {
    const type = selectBook(state).types.find(({ id }) => id === localTypeId);
    if (!type || type.communityTypeId === communityTypeId) return null;
    return { records: { types: [edited(type, { communityTypeId }, now)] } };
  });

export const sendUnsent =
  ({ id, accountId, localTypeId, submission }: Unsent): AppThunk<boolean> =>
  async (dispatch, _getState, { loadNetwork }) => {
    try {
      const call = (await loadNetwork()).http.clientOf<typeof communityRoutes>(accountId);
      const { typeId, status } = await call('POST /submissions', { body: submission });
      if (await dispatch(linkType(localTypeId, typeId))) await dispatch(dropUnsent(id));
      dispatch(submissionSent());
      dispatch(informed(communityNoticeText[status === 'pending' ? 'sent' : 'alreadyPublished']));
      return true;
    } catch (error) {
      const failure = failureOf(error);
      await dispatch(
        changeUnsent((all) => all.map((each) => (each.id === id ? { ...each, failure } : each))),
      );
      return false;
    }
  };

export const sendAllUnsent = (): AppThunk => async (dispatch, getState) => {
  for (const unsent of selectUnsent(getState())) await dispatch(sendUnsent(unsent));
};

export const submitToCommunity =
  (accountId: string, localTypeId: string, submission: Unsent['submission']): AppThunk =>
  async (dispatch, _getState, { newId }) => {
    const unsent = { id: newId(), accountId, localTypeId, submission };
    const isKept = await dispatch(changeUnsent((all) => [...all, unsent]));
    const isSent = await dispatch(sendUnsent(unsent));
    if (isKept && !isSent) dispatch(failed(communityNoticeText.notSent));
  };
