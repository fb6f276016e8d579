import { setAlternateAppIcon } from 'expo-alternate-app-icons';

import type { AppIconId } from '@tea/core/model/appIcons';
import { appIconText } from '@tea/core/text/messages/appIcons';
import { failed } from './noticeSlice';
import { changeSettings, selectSettings } from './settingsSlice';
import type { AppThunk } from './store';

const nativeNameOf = (id: AppIconId) =>
  id === 'default' ? null : id.charAt(0).toUpperCase() + id.slice(1);

export const changeAppIcon =
  (iconId: AppIconId): AppThunk =>
  async (dispatch, getState) => {
    const before = selectSettings(getState()).iconId;
    // Stored first, since Android may close the app as it switches.
    if (!(await dispatch(changeSettings({ iconId })))) return;
    try {
      await setAlternateAppIcon(nativeNameOf(iconId));
    } catch {
      await dispatch(changeSettings({ iconId: before }));
      dispatch(failed(appIconText.failed));
    }
  };
