import { addDose, type DoseDraft } from '@tea/core/book/addDose';
import { newBrand } from '@tea/core/book/book';
import { editDose } from '@tea/core/book/editDose';
import type { BookLimit } from '@tea/core/book/freeLimits';
import { removeFromBook } from '@tea/core/book/removeFromBook';
import type { Tea } from '@tea/core/dosing/pot';
import type { Vessel } from '@tea/core/model/records';
import { edited, tombstoned } from '@tea/core/model/recordSet';
import { selectBook, selectTea, selectVessels } from './bookSlice';
import { commit, type OnStored } from './commit';
import { selectIsPremium } from './entitlementSlice';
import { changeSettings } from './settingsSlice';
import type { AppThunk } from './store';

type Refusal = BookLimit | 'nameTaken' | 'writeFailed';
export type SaveOutcome = { saved: Tea } | { refused: Refusal };

/** Edits the given dose, or else adds one within the free limits and puts it on Brew. */
export const saveDose =
  (draft: DoseDraft, editedId?: string, onStored?: OnStored): AppThunk<SaveOutcome> =>
  async (dispatch, getState) => {
    let doseId = editedId;
    let refused: Refusal | undefined;
    const written = await dispatch(
      commit(({ state, ...stamps }) => {
        const tea = selectTea(state, editedId);
        if (tea) {
          const records = editDose(selectBook(state), tea, draft, stamps);
          if (!records) refused = 'nameTaken';
          return records && { records };
        }
        const addition = addDose(selectBook(state), draft, selectIsPremium(state), stamps);
        if ('limit' in addition) {
          refused = addition.limit;
          return null;
        }
        doseId = addition.dose.id;
        return { records: addition.records };
      }, onStored),
    );
    const saved = selectTea(getState(), doseId);
    if (refused || !written || !saved) return { refused: refused ?? 'writeFailed' };
    if (doseId !== editedId) await dispatch(changeSettings({ lastDoseId: doseId }));
    return { saved };
  };

export const addBrand = (name: string) =>
  commit((stamps) => ({ records: { brands: [newBrand(name, stamps)] } }));

/** Renames a brand or a type. */
export const renameInBook = (id: string, name: string) =>
  commit(({ state, now }) => {
    const { brands, types } = selectBook(state);
    const records = {
      brands: brands
        .filter((brand) => brand.id === id)
        .map((brand) => edited(brand, { name }, now)),
      types: types.filter((type) => type.id === id).map((type) => edited(type, { name }, now)),
    };
    return { records };
  });

export const deleteFromBook = (id: string) =>
  commit(({ state, now }) => ({ records: removeFromBook(selectBook(state), id, now) }));

export const saveVessel = (fields: Pick<Vessel, 'name' | 'ml'>, id?: string) =>
  commit(({ state, now, newId }) => {
    const known = selectVessels(state).find((vessel) => vessel.id === id);
    const vessel = known
      ? edited(known, fields, now)
      : { ...fields, id: newId(), updatedAt: now, deleted: false };
    return { records: { vessels: [vessel] } };
  });

export const deleteVessel = (id: string) =>
  commit(({ state, now }) => {
    const vessel = selectVessels(state).find((each) => each.id === id);
    return vessel ? { records: { vessels: [tombstoned(vessel, now)] } } : null;
  });
