import { useEffect, useState } from 'react';

import { commonText } from '@tea/core/text/messages/common';
import { selectBrewsRevision } from '@/redux/bookSlice';
import { failed } from '@/redux/noticeSlice';
import type { Sql } from '@/redux/services/database/types';
import { useAppDispatch, useAppSelector } from './store';

type Query<Result> = (sql: Sql) => Promise<Result>;

/** Reads from the log, and again when a brew changes. `query` must keep its identity. */
export function useBrewQuery<Result>(query: Query<Result>): Result | undefined {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(selectBrewsRevision);
  const [answer, setAnswer] = useState<{ query: Query<Result>; result: Result }>();

  useEffect(() => {
    let wanted = true;
    dispatch((_, __, { database }) => database.read(query)).then(
      (result) => wanted && setAnswer({ query, result }),
      () => dispatch(failed(commonText.readFailed)),
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, query, revision]);

  return answer?.query === query ? answer.result : undefined;
}
