import { potOf } from '@tea/core/dosing/pot';
import { adjust } from '@tea/core/taste/adjust';
import { SAMPLE_POT, SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { selectTeas } from './bookSlice';
import { saveDose } from './bookThunks';
import { selectNotice } from './noticeSlice';
import { saveRating, skipRating, undoLastChange } from './ratingThunks';
import { readAwaitingBrew, readBrew, readLatestRated } from './services/database/tasteQueries';
import { selectSteep } from './steepSlice';
import { finishSteep, startSteep } from './steepThunks';
import { launchTestStore } from './testing/launchTestStore';

async function openKitchen() {
  let time = 1_000_000;
  const { store, services } = await launchTestStore({ now: () => (time += 1) });
  const { dispatch, getState } = store;
  const { database } = services;
  const draft = { ...SAMPLE_RECIPE, note: '' };
  const doseId = (await dispatch(saveDose(draft))).saved.dose.id;
  const tea = () => selectTeas(getState())[0];

  return {
    dispatch,
    getState,
    database,
    doseId,
    dose: () => tea().dose,
    history: () => database.read((sql) => readLatestRated(sql, doseId, 10)),
    edit: (changes) => dispatch(saveDose({ ...draft, ...changes }, doseId)),
    async brew(pot = potOf(tea(), 750)) {
      await dispatch(startSteep(pot));
      await dispatch(finishSteep());
      return selectSteep(getState()).brewId;
    },
    rateHeavy: (brewId, forGuests = false) =>
      dispatch(
        saveRating({
          brewId,
          verdict: { ratings: ['heavy'], very: [], forGuests },
          next: adjust(SAMPLE_RECIPE, ['heavy']),
        }),
      ),
  };
}

test('Save counts once, however often it is tapped', async () => {
  const { brew, rateHeavy, dose, history } = await openKitchen();
  const brewId = await brew();
  expect(await Promise.all([rateHeavy(brewId), rateHeavy(brewId)])).toEqual([
    'saved',
    'alreadyRated',
  ]);
  expect(dose().teaGPerL).toBe(9.5);
  expect(await history()).toMatchObject([{ teaGPerL: 10, steepSec: 300, ratings: ['heavy'] }]);
});

test.each(['brews', 'doses'])('a Save that cannot write to %s changes nothing', async (table) => {
  const { brew, rateHeavy, database, getState, history } = await openKitchen();
  const brewId = await brew();
  await database.write((sql) =>
    sql.execAsync(
      `CREATE TRIGGER refuse BEFORE INSERT ON ${table} BEGIN SELECT RAISE(FAIL, 'full'); END`,
    ),
  );
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  expect(await rateHeavy(brewId)).toBe('writeFailed');
  expect(selectNotice(getState()).tone).toBe('error');
  expect(await history()).toEqual([]);
  const { store } = await launchTestStore();
  expect(selectTeas(store.getState())[0].dose.teaGPerL).toBe(10);
});

test('an edit stops Save only when Save would replace it', async () => {
  const { brew, edit, rateHeavy, dose, history } = await openKitchen();
  const brewId = await brew();
  await edit({ teaGPerL: 14 });
  expect(await rateHeavy(brewId)).toBe('editInTheWay');
  expect(await history()).toEqual([]);

  await edit({ sugarGPerL: 20 });
  await rateHeavy(brewId);
  expect(dose()).toMatchObject({ teaGPerL: 9.5, sugarGPerL: 20 });
});

test('a brew for guests, or with no dose, keeps its ratings and teaches nothing', async () => {
  const { brew, rateHeavy, database, dose, history } = await openKitchen();
  const brewIds = [await brew(), await brew(SAMPLE_POT)];
  await rateHeavy(brewIds[0], true);
  await rateHeavy(brewIds[1]);

  for (const brewId of brewIds) {
    expect(await database.read((sql) => readBrew(sql, brewId))).toMatchObject({
      ratings: ['heavy'],
      awaitsRating: false,
    });
  }
  expect([dose().teaGPerL, await history()]).toEqual([10, []]);
});

test('Undo never overwrites a later edit', async () => {
  const { brew, rateHeavy, edit, dispatch, doseId, dose } = await openKitchen();
  await rateHeavy(await brew());
  await edit({ teaGPerL: 14 });
  await dispatch(undoLastChange(doseId));
  expect(dose().teaGPerL).toBe(14);
});

test('rating an earlier brew leaves a running steep alone', async () => {
  const { brew, rateHeavy, dispatch, getState } = await openKitchen();
  const brewId = await brew();
  await dispatch(startSteep(SAMPLE_POT));
  await dispatch(skipRating(brewId));
  await rateHeavy(brewId);
  expect(selectSteep(getState()).phase).toBe('running');
});

test('only the latest pot of a dose waits for a rating', async () => {
  const { brew, rateHeavy, database } = await openKitchen();
  await brew();
  const latest = await brew();
  expect(await database.read(readAwaitingBrew)).toMatchObject({ id: latest });
  await rateHeavy(latest);
  expect(await database.read(readAwaitingBrew)).toBeNull();
});
