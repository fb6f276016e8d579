import { useState } from 'react';

import type { Recipe } from '@tea/core/model/recipe';
import type { Verdict } from '@tea/core/taste/verdict';
import { rateText } from '@tea/core/text/messages/rate';
import { informed } from '@/redux/noticeSlice';
import { saveRating } from '@/redux/ratingThunks';
import { goToBrew } from './navigation';
import { useAppDispatch } from './store';

/** `heldBack` is the recipe that was not saved because it would replace an edit. */
export function useSaveRating(brewId: string, verdict: Verdict) {
  const dispatch = useAppDispatch();
  const [heldBack, setHeldBack] = useState<Recipe>();

  async function save(next: Recipe, replacesEdit = false) {
    setHeldBack(undefined);
    const outcome = await dispatch(saveRating({ brewId, verdict, next, replacesEdit }));
    if (outcome === 'writeFailed') return;
    if (outcome === 'editInTheWay') return setHeldBack(next);
    if (outcome === 'doseUnchanged') dispatch(informed(rateText.saved));
    goToBrew();
  }

  return { save, heldBack, cancel: () => setHeldBack(undefined) };
}
