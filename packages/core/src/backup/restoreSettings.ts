import { DEFAULT_SETTINGS, type Settings } from '../model/settings';

/** Settings carry no dates, so a backup only fills in those that are still at their defaults. */
export function restoreSettings(saved: Partial<Settings>, current: Settings): Partial<Settings> {
  const isUntouched = (key: keyof Settings) => current[key] === DEFAULT_SETTINGS[key];
  return Object.fromEntries(
    Object.entries(saved).filter(([key]) => isUntouched(key as keyof Settings)),
  );
}
