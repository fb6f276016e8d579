import { createSlice } from '@reduxjs/toolkit';

import { committed, launched, recordsArrived } from './events';
import type { LastChanges } from './services/database/tasteQueries';

type TasteState = {
  lastChanges: LastChanges;
  /** The brew just rated or declined. Brew drops its card without waiting to read the log again. */
  answeredBrewId?: string;
};

export const tasteSlice = createSlice({
  name: 'taste',
  initialState: { lastChanges: {} } as TasteState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(launched, (_, { payload: { lastChanges } }) => ({ lastChanges }))
      .addCase(committed, (taste, { payload: { lastChanges, records } }) => {
        Object.assign(taste.lastChanges, lastChanges);
        const [brew] = records?.brews ?? [];
        if (brew) taste.answeredBrewId = brew.awaitsRating ? undefined : brew.id;
      })
      .addCase(recordsArrived, (taste) => void delete taste.answeredBrewId),
  selectors: {
    selectLastChange: (taste, doseId: string) => taste.lastChanges[doseId],
    selectAnsweredBrewId: (taste) => taste.answeredBrewId,
  },
});

export const { selectLastChange, selectAnsweredBrewId } = tasteSlice.selectors;
