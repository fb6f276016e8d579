import type { Settings } from '@tea/core/model/settings';
import { changeSettings, selectSettings } from '@/redux/settingsSlice';
import { useAppDispatch, useAppSelector } from './store';

export function useSetting<Key extends keyof Settings>(key: Key) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[key]);
  const change = (next: Settings[Key]) => dispatch(changeSettings({ [key]: next }));
  return [value, change] as const;
}
