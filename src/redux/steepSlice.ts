import { createSlice } from '@reduxjs/toolkit';

import type { Steep } from '@tea/core/steep/steep';
import { committed, launched } from './events';

export const steepSlice = createSlice({
  name: 'steep',
  initialState: null as Steep | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(launched, (_, { payload }) => payload.steep)
      .addCase(committed, (steep, { payload }) =>
        payload.steep === undefined ? steep : payload.steep,
      ),
  selectors: {
    selectSteep: (steep) => steep,
    selectIsSteeping: (steep) => steep !== null && steep.phase !== 'done',
  },
});

export const { selectSteep, selectIsSteeping } = steepSlice.selectors;
