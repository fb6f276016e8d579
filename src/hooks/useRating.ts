import { useRef, useState } from 'react';

import type { Recipe } from '@tea/core/model/recipe';
import type { Brew } from '@tea/core/model/records';
import type { Verdict } from '@tea/core/taste/verdict';
import { rateText } from '@tea/core/text/messages/rate';
import { informed } from '@/redux/noticeSlice';
import { saveRating, skipRating } from '@/redux/ratingThunks';
import { silenceSteep } from '@/redux/steepThunks';
import { useGoBackNow } from './navigation';
import { useAppDispatch } from './store';

/** The Rate screen's answers and its ways out. `heldBack` is a recipe that would replace an edit. */
export function useRating({ id: brewId, forGuests }: Brew) {
  const dispatch = useAppDispatch();
  const goBack = useGoBackNow();
  const [verdict, setVerdict] = useState<Verdict>({ ratings: [], very: [], forGuests });
  const [heldBack, setHeldBack] = useState<Recipe>();
  const [isSaving, setSaving] = useState(false);
  const hasLeft = useRef(false);

  // A second tap must not also close the screen underneath, which may be a half-filled form.
  function leave() {
    if (!hasLeft.current) goBack();
    hasLeft.current = true;
  }

  function answer(next: Verdict) {
    setVerdict(next);
    void dispatch(silenceSteep());
  }

  async function save(next: Recipe, replacesEdit = false) {
    setSaving(true);
    const outcome = await dispatch(saveRating({ brewId, verdict, next, replacesEdit }, leave));
    setSaving(false);
    setHeldBack(outcome === 'editInTheWay' ? next : undefined);
    if (outcome === 'saved') dispatch(informed(rateText.saved));
    if (outcome === 'alreadyRated') leave();
  }

  const skip = () => dispatch(skipRating(brewId)).then(leave);
  return { verdict, answer, save, isSaving, skip, heldBack, cancel: () => setHeldBack(undefined) };
}
