import type { Dose } from '@tea/core/model/records';
import { isSameRecipe } from '@tea/core/taste/axes';
import { tasteText } from '@tea/core/text/messages/taste';
import { informed } from '@/redux/noticeSlice';
import { undoLastChange } from '@/redux/ratingThunks';
import { selectLastChange } from '@/redux/tasteSlice';
import { useAppDispatch, useAppSelector } from './store';

/** What the last rating did to a dose, for as long as it can be undone. */
export function useLastChange(dose: Dose) {
  const dispatch = useAppDispatch();
  const change = useAppSelector((state) => selectLastChange(state, dose.id));
  if (!change || !isSameRecipe(dose, change.after)) return null;

  const undo = async () => {
    if (await dispatch(undoLastChange(dose.id))) dispatch(informed(tasteText.undone));
  };
  return { ...change, undo };
}
