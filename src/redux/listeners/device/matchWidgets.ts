import { selectChosenTea, selectTeas } from '../../bookSlice';
import { selectEntitlement } from '../../entitlementSlice';
import { selectRecords } from '../../services/database/records';
import { selectSettings, selectTranslator } from '../../settingsSlice';
import type { AppThunk } from '../../store';

/** "Most liked" looks this far back, so it follows a changing taste and a long log costs no more. */
const RECENT_BREWS = 100;

export const matchWidgets =
  (): AppThunk =>
  async (_, getState, { widgets, database, now }) => {
    if (!widgets) return;
    const brews = await database.read((sql) =>
      selectRecords(sql, 'brews', 'deleted = 0 ORDER BY brewedAt DESC LIMIT ?', [RECENT_BREWS]),
    );
    const state = getState();
    const { premium, premiumUntil } = selectEntitlement(state);
    const chosen = { tea: selectChosenTea(state), waterMl: selectSettings(state).waterMl };
    await widgets.show(
      { t: selectTranslator(state), teas: selectTeas(state), brews, chosen, now: now() },
      premium ? (premiumUntil ?? Infinity) : 0,
    );
  };
