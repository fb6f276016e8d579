import { useEffect, useState } from 'react';

import type { Brew } from '@tea/core/model/records';
import { selectBrewsRevision } from '@/redux/bookSlice';
import { selectLogPage } from '@/redux/services/database/logQueries';
import { useAppDispatch, useAppSelector } from './store';

const PAGE_SIZE = 40;

type Loaded = { brews: Brew[]; revision: number; wanted: number };

/** The log as far as it has been scrolled. Mount it anew for another type. */
export function useBrewLog(typeId: string | undefined) {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(selectBrewsRevision);
  const [wanted, setWanted] = useState(PAGE_SIZE);
  const [loaded, setLoaded] = useState<Loaded>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    const isCurrent = loaded?.revision === revision;
    if (failed || (isCurrent && loaded.wanted === wanted)) return;
    // After a change, all that was loaded is read again, so that the list keeps its place.
    const kept = isCurrent ? loaded.brews : [];
    const page = { typeId, after: kept.at(-1), limit: wanted - kept.length };
    let awaited = true;
    dispatch((_, __, { database }) => database.read((sql) => selectLogPage(sql, page))).then(
      (brews) => awaited && setLoaded({ brews: [...kept, ...brews], revision, wanted }),
      () => awaited && setFailed(true),
    );
    return () => {
      awaited = false;
    };
  }, [dispatch, failed, loaded, revision, typeId, wanted]);

  return {
    brews: loaded?.brews,
    failed,
    retry: () => setFailed(false),
    loadMore() {
      if (loaded?.brews.length === wanted) setWanted(wanted + PAGE_SIZE);
    },
  };
}
