import { useCallback } from 'react';

import { REMEMBERED_BREWS } from '@tea/core/taste/cups';
import { tasteShift } from '@tea/core/taste/tasteShift';
import { selectBook } from '@/redux/bookSlice';
import { readFirstRated } from '@/redux/services/database/tasteQueries';
import type { Sql } from '@/redux/services/database/types';
import { useAppSelector } from './store';
import { useBrewQuery } from './useBrewQuery';

const DOSES_CONSULTED = 20;

/** What the most lately changed doses have taught. Their first brews hold most of the learning. */
export function useTasteShift() {
  const { doses } = useAppSelector(selectBook);
  const query = useCallback(
    async (sql: Sql) => {
      const journeys = [...doses]
        .sort((a, b) => b.updatedAt - a.updatedAt)
        .slice(0, DOSES_CONSULTED)
        .map(async (dose) => ({
          dose,
          history: await readFirstRated(sql, dose.id, REMEMBERED_BREWS),
        }));
      return tasteShift(await Promise.all(journeys));
    },
    [doses],
  );
  return useBrewQuery(query);
}
