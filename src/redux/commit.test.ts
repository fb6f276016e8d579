import { openDatabaseAsync } from 'expo-sqlite';

import { potOf } from '@tea/core/dosing/pot';
import { RECORD_KINDS } from '@tea/core/model/recordSet';
import { adjust } from '@tea/core/taste/adjust';
import { SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { selectTeas } from './bookSlice';
import { saveDose } from './bookThunks';
import { noticeDismissed, selectNotice } from './noticeSlice';
import { saveRating, undoLastChange } from './ratingThunks';
import { DATABASE_NAME } from './services/database/types';
import { selectSteep } from './steepSlice';
import {
  catchUpSteep,
  extendSteep,
  pauseSteep,
  resumeSteep,
  silenceSteep,
  startSteep,
} from './steepThunks';
import { launchTestStore } from './testing/launchTestStore';

const HEAVY = { ratings: ['heavy'], very: [], forGuests: false };

/** Makes the nth statement that writes fail, BEGIN and COMMIT included. */
function failNthWrite(file, nth) {
  let writes = 0;
  const spies = ['execAsync', 'runAsync'].map((method) => {
    const run = file[method];
    return jest.spyOn(file, method).mockImplementation(async (...statement) => {
      if ((writes += 1) === nth) throw new Error('The disk is full');
      return run(...statement);
    });
  });
  return function mend() {
    spies.forEach((spy) => spy.mockRestore());
    return { didFail: writes >= nth };
  };
}

test('whichever write of a brew fails, nothing is half saved and the step can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let time = 1_000_000;
  const { dispatch, getState } = (await launchTestStore({ now: () => time })).store;
  const file = await openDatabaseAsync(DATABASE_NAME);
  const rowsOf = (table) => file.getAllAsync(`SELECT * FROM ${table}`, []);
  const leaveScreen = jest.fn();
  const everything = async () => ({
    tables: await Promise.all(['state', ...RECORD_KINDS].map(rowsOf)),
    book: getState().book,
    steep: getState().steep,
    taste: getState().taste,
    screensLeft: leaveScreen.mock.calls.length,
  });
  const tea = () => selectTeas(getState())[0];

  async function failEachWriteOf(step) {
    const before = await everything();
    for (let nth = 1; ; nth += 1) {
      const mend = failNthWrite(file, nth);
      await dispatch(step);
      if (!mend().didFail) break;
      expect(await everything()).toEqual(before);
      expect(selectNotice(getState())?.tone).toBe('error');
      dispatch(noticeDismissed());
    }
    expect(await everything()).not.toEqual(before);
  }

  await failEachWriteOf(saveDose({ ...SAMPLE_RECIPE, note: '' }, undefined, leaveScreen));
  await failEachWriteOf(startSteep(potOf(tea(), 750), leaveScreen));
  for (const step of [pauseSteep, resumeSteep, extendSteep]) await failEachWriteOf(step());
  time += 360_000;
  for (const step of [catchUpSteep, silenceSteep]) await failEachWriteOf(step());
  const { brewId } = selectSteep(getState());
  await failEachWriteOf(
    saveRating({ brewId, verdict: HEAVY, next: adjust(SAMPLE_RECIPE, HEAVY.ratings) }, leaveScreen),
  );
  expect(leaveScreen).toHaveBeenCalledTimes(3);
  expect(tea().dose.teaGPerL).toBe(9.5);
  expect(await rowsOf('brews')).toMatchObject([{ steepSec: 360, ratings: '["heavy"]' }]);

  await failEachWriteOf(undoLastChange(tea().dose.id));
  expect(tea().dose.teaGPerL).toBe(10);
  expect(console.error.mock.calls.length).toBeGreaterThan(30);
});
