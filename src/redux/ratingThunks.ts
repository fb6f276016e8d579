import type { Recipe } from '@tea/core/model/recipe';
import { edited } from '@tea/core/model/recordSet';
import { isSameRecipe, recipeFrom } from '@tea/core/taste/axes';
import { doseAfter, editsInTheWay, ratedBrewOf, type Verdict } from '@tea/core/taste/verdict';
import { selectTea } from './bookSlice';
import { commit, type OnStored } from './commit';
import type { Change } from './events';
import { readBrew } from './services/database/tasteQueries';
import { selectSteep } from './steepSlice';
import type { AppThunk, RootState } from './store';
import { selectLastChange } from './tasteSlice';

/** Clears the finished steep of this brew, and never another pot's. */
const endOfSteep = (state: RootState, brewId: string): Change | null =>
  selectSteep(state)?.brewId === brewId ? { steep: null } : null;

/** `next` is the brew's recipe as it should be next time. */
type Rated = { brewId: string; verdict: Verdict; next: Recipe; replacesEdit?: boolean };

type RatingOutcome = 'saved' | 'editInTheWay' | 'alreadyRated' | 'writeFailed';

/** Writes the ratings and the new dose together. A brew that has ratings takes no more. */
export const saveRating =
  ({ brewId, verdict, next, replacesEdit }: Rated, onStored?: OnStored): AppThunk<RatingOutcome> =>
  async (dispatch) => {
    let outcome: RatingOutcome = 'alreadyRated';
    const written = await dispatch(
      commit(async ({ sql, state, now }) => {
        const brew = await readBrew(sql, brewId);
        if (!brew || brew.ratings.length > 0) return endOfSteep(state, brewId);

        const brews = [edited(brew, { ...verdict, awaitsRating: false }, now)];
        const ratingOnly = { ...endOfSteep(state, brewId), records: { brews } };
        const dose = selectTea(state, brew.doseId)?.dose;
        outcome = 'saved';
        if (!dose || verdict.forGuests) return ratingOnly;

        const brewed = ratedBrewOf(brew);
        if (!replacesEdit && editsInTheWay(dose, brewed, next).length > 0) {
          outcome = 'editInTheWay';
          return null;
        }
        const before = recipeFrom((axis) => dose[axis]);
        const after = doseAfter(dose, brewed, next);
        if (isSameRecipe(before, after)) return { ...ratingOnly, lastChanges: { [dose.id]: null } };
        return {
          ...ratingOnly,
          records: { brews, doses: [edited(dose, after, now)] },
          lastChanges: { [dose.id]: { brewId, before, after, seen: false } },
        };
      }, onStored),
    );
    return written ? outcome : 'writeFailed';
  };

/** The brew goes on waiting for its rating, as a card on Brew. */
export const skipRating = (brewId: string) => commit(({ state }) => endOfSteep(state, brewId));

export const declineRating = (brewId: string) =>
  commit(async ({ sql, state, now }) => {
    const brew = await readBrew(sql, brewId);
    const brews = brew ? [edited(brew, { awaitsRating: false }, now)] : [];
    return { ...endOfSteep(state, brewId), records: { brews } };
  });

/** Puts the dose back and takes the ratings off their brew, which can then be rated again. */
export const undoLastChange = (doseId: string) =>
  commit(async ({ sql, state, now }) => {
    const change = selectLastChange(state, doseId);
    const dose = selectTea(state, doseId)?.dose;
    if (!change || !dose || !isSameRecipe(dose, change.after)) return null;

    const brew = await readBrew(sql, change.brewId);
    const brews = brew ? [edited(brew, { ratings: [], very: [], awaitsRating: true }, now)] : [];
    return {
      records: { brews, doses: [edited(dose, change.before, now)] },
      lastChanges: { [doseId]: null },
    };
  });

export const markLastChangeSeen = (doseId: string) =>
  commit(({ state }) => {
    const change = selectLastChange(state, doseId);
    return change ? { lastChanges: { [doseId]: { ...change, seen: true } } } : null;
  });
