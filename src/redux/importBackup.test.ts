import { readBackup } from '@tea/core/backup/readBackup';
import { MADE_AT, sampleBackup } from '@tea/core/backup/testing/sampleBackup';
import { SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { selectBook, selectTeas, selectVessels } from './bookSlice';
import { deleteFromBook, deleteVessel, saveDose } from './bookThunks';
import { exportBackup, exportLog } from './exportThunks';
import { importBackup } from './importBackup';
import { changeSettings, selectSettings } from './settingsSlice';
import { launchTestStore } from './testing/launchTestStore';

const BACKUP = sampleBackup();
const [DOSE] = BACKUP.doses;
const NOTHING = { added: 0, updated: 0, broughtBack: 0 };

let store;
let services;
beforeEach(async () => {
  ({ store, services } = await launchTestStore());
});

const merge = (backup, bringBack = true) => store.dispatch(importBackup(backup, { bringBack }));
const exported = async () => readBackup((await store.dispatch(exportBackup(jest.fn()))).text);
const teaAmounts = () => selectTeas(store.getState()).map(({ dose }) => dose.teaGPerL);

test('what is imported is exported again, across batches that split equal times', async () => {
  const { exportedAt, ...backup } = sampleBackup(1101);
  expect(await merge(backup)).toEqual({ ...NOTHING, added: 1105 });
  expect(await exported()).toMatchObject(backup);
  expect((await store.dispatch(exportLog(jest.fn()))).text.match(/\r\n/g)).toHaveLength(1102);
  expect(await merge(backup)).toEqual(NOTHING);
});

test('an empty book gives a backup that can be read', async () => {
  expect(await exported()).toMatchObject({ brands: [], brews: [] });
});

test('the newer version of an entry wins, from either side', async () => {
  await merge(BACKUP);
  const later = { ...BACKUP, doses: [{ ...DOSE, teaGPerL: 11, updatedAt: MADE_AT + 1 }] };
  expect(await merge(later)).toEqual({ ...NOTHING, updated: 1 });
  expect(teaAmounts()).toEqual([11]);

  await store.dispatch(saveDose({ ...SAMPLE_RECIPE, teaGPerL: 12 }, DOSE.id));
  expect(await merge(later)).toEqual(NOTHING);
  expect(teaAmounts()).toEqual([12]);
});

test('what was deleted since comes back only when asked for', async () => {
  await merge(BACKUP);
  await store.dispatch(deleteFromBook(BACKUP.brands[0].id));
  const unseen = { ...DOSE, id: DOSE.id.replace('bac', 'ddd') };
  expect(await merge({ ...BACKUP, doses: [DOSE, unseen] }, false)).toEqual(NOTHING);
  expect(selectBook(store.getState())).toEqual({ brands: [], types: [], doses: [] });

  expect(await merge(BACKUP)).toEqual({ ...NOTHING, broughtBack: 3 });
  expect(teaAmounts()).toEqual([10]);
});

test('a backup deletes nothing that is here', async () => {
  await merge(BACKUP);
  await merge({ ...BACKUP, doses: [{ ...DOSE, deleted: true, updatedAt: MADE_AT + 1 }] });
  expect(teaAmounts()).toEqual([10]);
});

test('a removed preset vessel is in the backup as removed', async () => {
  const [{ id }] = selectVessels(store.getState());
  await store.dispatch(deleteVessel(id));
  expect((await exported()).vessels).toMatchObject([{ id, deleted: true }]);
});

test('a tea that was typed in again is joined, with its brews', async () => {
  const { saved } = await store.dispatch(
    saveDose({ ...SAMPLE_RECIPE, brandName: 'sample tea', teaGPerL: 12 }),
  );
  await merge(BACKUP);
  const inType = { typeId: saved.type.id };
  expect(await exported()).toMatchObject({
    brands: [saved.brand],
    types: [saved.type],
    doses: [inType, inType],
    brews: [inType, inType],
  });
  expect(await merge(BACKUP)).toEqual(NOTHING);
});

test('only settings still at their defaults are taken', async () => {
  await store.dispatch(changeSettings({ teaBagG: 1.5 }));
  await merge(BACKUP);
  expect(selectSettings(store.getState())).toMatchObject({ teaSpoonG: 3, teaBagG: 1.5 });
});

test('an import that fails in its last batch changes nothing', async () => {
  const backup = sampleBackup(501);
  await services.database.write((sql) =>
    sql.execAsync(`CREATE TRIGGER full BEFORE INSERT ON brews WHEN new.id = '${backup.brews[500].id}'
      BEGIN SELECT RAISE(ABORT, 'disk is full'); END`),
  );
  const { exportedAt, ...before } = await exported();
  await expect(merge(backup)).rejects.toThrow('disk is full');
  expect(await exported()).toMatchObject(before);
  expect(teaAmounts()).toEqual([]);
});
