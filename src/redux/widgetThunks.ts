import { potOf, type Pot } from '@tea/core/dosing/pot';
import { widgetText } from '@tea/core/text/messages/widgets';
import type { WidgetLink } from '@tea/core/widgets/widgetLink';
import { selectTea } from './bookSlice';
import { selectIsPremium } from './entitlementSlice';
import { informed } from './noticeSlice';
import type { Services } from './services/createServices';
import { changeSettings, selectSettings } from './settingsSlice';
import { selectIsSteeping } from './steepSlice';
import { catchUpSteep, startSteep } from './steepThunks';
import type { AppThunk } from './store';

const KEY = 'tea.widgetLinks';

/** Android replays the link that first opened the app when it is reopened from recent apps. */
async function spendTicket(ticket: number, { storage, now }: Services) {
  const { lastTicket } = await storage.read(KEY, { lastTicket: 0 });
  // A spent ticket from the future means that the clock was set back, and must not block new ones.
  if (ticket <= lastTicket && lastTicket <= now()) return false;
  await storage.update(KEY, { lastTicket: ticket });
  return true;
}

/** Does what a widget's link asks. Gives the screen to show, or a pot that needs a yes first. */
export const followWidgetLink =
  (link: WidgetLink): AppThunk<'brew' | 'timer' | 'paywall' | Pot> =>
  async (dispatch, getState, services) => {
    const tea = selectTea(getState(), link.doseId);
    if (!tea) {
      dispatch(informed(widgetText.doseGone));
      return 'brew';
    }
    const { startTicket, waterMl = selectSettings(getState()).waterMl } = link;
    if (startTicket === undefined) {
      await dispatch(changeSettings({ lastDoseId: tea.dose.id, waterMl }));
      return 'brew';
    }
    if (!selectIsPremium(getState())) return 'paywall';
    if (!(await spendTicket(startTicket, services))) return 'brew';
    await dispatch(catchUpSteep());
    const pot = potOf(tea, waterMl);
    if (selectIsSteeping(getState())) return pot;
    return (await dispatch(startSteep(pot))) ? 'timer' : 'brew';
  };
