import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@tea/core/model/settings';
import { commonText } from '@tea/core/text/messages/common';
import { createTranslator } from '@tea/core/text/translator';
import { launched } from './events';
import { failed } from './noticeSlice';
import type { Storage } from './services/storage';
import type { AppThunk } from './store';

const KEY = 'tea.settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(launched, (_, { payload }) => payload.settings),
  selectors: {
    selectSettings: (settings) => settings,
    selectTranslator: createSelector(
      [
        (settings: Settings) => settings.language,
        (settings: Settings) => settings.address,
        (settings: Settings) => settings.digits,
      ],
      (language, address, digits) => createTranslator({ language, address, digits }),
    ),
  },
});

export const { selectSettings, selectTranslator } = settingsSlice.selectors;

export const readSettings = (storage: Storage) => storage.read(KEY, DEFAULT_SETTINGS);

export const changeSettings =
  (changes: Partial<Settings>): AppThunk<boolean> =>
  async (dispatch, _, { storage }) => {
    try {
      await storage.update(KEY, changes);
    } catch {
      dispatch(failed(commonText.saveFailed));
      return false;
    }
    dispatch(settingsSlice.actions.settingsChanged(changes));
    return true;
  };
