import { createSelector, createSlice, original } from '@reduxjs/toolkit';

import type { Book } from '@tea/core/book/book';
import { shelfOf, teasOn } from '@tea/core/book/shelf';
import { vesselsWith } from '@tea/core/dosing/vessels';
import type { Vessel } from '@tea/core/model/records';
import type { AnyRecord, RecordSet } from '@tea/core/model/recordSet';
import { bookSwitched, committed, launched, recordsArrived } from './events';
import { selectSettings } from './settingsSlice';
import type { RootState } from './store';

/** Brews stay in the database; `brewsRevision` tells their readers to read again. */
type BookState = Book & { vessels: Vessel[]; brewsRevision: number };

const initialState: BookState = { brands: [], types: [], doses: [], vessels: [], brewsRevision: 0 };

function upsert<Row extends AnyRecord>(rows: Row[], changed: Row[] = []): Row[] {
  if (changed.length === 0) return rows;
  return [...new Map([...rows, ...changed].map((row) => [row.id, row])).values()];
}

const upsertLive = <Row extends AnyRecord>(rows: Row[], changed: Row[] = []) =>
  changed.length === 0 ? rows : upsert(rows, changed).filter((row) => !row.deleted);

const withRecords = (book: BookState, records: RecordSet = {}): BookState => ({
  brands: upsertLive(book.brands, records.brands),
  types: upsertLive(book.types, records.types),
  doses: upsertLive(book.doses, records.doses),
  vessels: upsert(book.vessels, records.vessels),
  brewsRevision: book.brewsRevision + (records.brews?.length ? 1 : 0),
});

export const bookSlice = createSlice({
  name: 'book',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(launched, (_, { payload }) => withRecords(initialState, payload.book))
      .addCase(bookSwitched, ({ brewsRevision }, { payload }) =>
        withRecords({ ...initialState, brewsRevision: brewsRevision + 1 }, payload),
      )
      .addCase(committed, (book, { payload }) => withRecords(original(book), payload.records))
      .addCase(recordsArrived, (book, { payload }) => withRecords(original(book), payload)),
});

export const selectBrewsRevision = (state: RootState) => state.book.brewsRevision;

export const selectBook = createSelector(
  [
    (state: RootState) => state.book.brands,
    (state: RootState) => state.book.types,
    (state: RootState) => state.book.doses,
  ],
  (brands, types, doses): Book => ({ brands, types, doses }),
);

export const selectShelf = createSelector([selectBook], shelfOf);

export const selectTeas = createSelector([selectShelf], teasOn);

export const selectTea = (state: RootState, doseId: string | null | undefined) =>
  selectTeas(state).find(({ dose }) => dose.id === doseId);

/** The tea on Brew: the last one picked, or the first in the book. */
export const selectChosenTea = (state: RootState) =>
  selectTea(state, selectSettings(state).lastDoseId) ?? selectTeas(state)[0];

export const selectVessels = createSelector(
  [(state: RootState) => state.book.vessels],
  vesselsWith,
);
