import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { REMEMBERED_BREWS } from '@tea/core/taste/cups';
import { readBrew, readLatestRated } from '@/redux/services/database/tasteQueries';
import type { Sql } from '@/redux/services/database/types';
import { selectSteep } from '@/redux/steepSlice';
import { useAppSelector } from './store';
import { useBrewQuery } from './useBrewQuery';

/** Outlasts the steep, which Save clears while the screen is still in view. */
function useLastFinishedBrewId() {
  const steep = useAppSelector(selectSteep);
  const finishedId = steep?.phase === 'done' ? steep.brewId : undefined;
  const [brewId, setBrewId] = useState(finishedId);
  if (finishedId && finishedId !== brewId) setBrewId(finishedId);
  return brewId;
}

/** The brew named in the route, or else the one just finished, with the rated brews before it. */
export function useBrewToRate() {
  const finishedId = useLastFinishedBrewId();
  const { brewId = finishedId } = useLocalSearchParams<{ brewId?: string }>();
  const query = useCallback(
    async (sql: Sql) => {
      const brew = brewId ? await readBrew(sql, brewId) : null;
      if (!brew) return null;
      const { doseId, brewedAt } = brew;
      const history = doseId ? await readLatestRated(sql, doseId, REMEMBERED_BREWS, brewedAt) : [];
      return { brew, history };
    },
    [brewId],
  );
  return useBrewQuery(query);
}
