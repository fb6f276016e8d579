import { alertId, soundOf, type AlertWords } from '@tea/core/alerts/alert';
import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { systemText } from '@tea/core/text/messages/system';
import { TeaAlarm } from '@modules/tea-alarm';
import type { AlertPermission } from './types';

const PERMISSIONS = {
  authorized: 'granted',
  notDetermined: 'unasked',
  denied: 'noAlarm',
  unavailable: 'alarmUnavailable',
} as const;

// AlarmKit names alarms by UUID. Ours end in their time, so each leads back to its alert's id.
const UUID_PREFIX = '7ea00000-0000-4000-8000-';
const uuidOf = (at: number) => UUID_PREFIX + at.toString(16).padStart(12, '0');
const alertIdOf = (uuid: string) => alertId(parseInt(uuid.slice(UUID_PREFIX.length), 16), 'end');

const authorization = () => TeaAlarm?.getAuthorization() ?? 'unavailable';
const allowedModule = () => (authorization() === 'authorized' ? TeaAlarm : null);
const listUuids = async () => (await allowedModule()?.list()) ?? [];

let lastScheduleFailed = false;

/** The end alert as an AlarmKit alarm: the one thing on iOS that rings on silent. */
export const systemAlarm = {
  /** False when a notification has to stand in. */
  async trySchedule(at: number, { title, stop }: AlertWords) {
    const alarms = allowedModule();
    if (!alarms) return false;
    try {
      await alarms.schedule({
        id: uuidOf(at),
        at,
        title,
        stopLabel: stop,
        openLabel: inStandardArabic(systemText.openApp),
        sound: `${soundOf('end')}.wav`,
      });
      lastScheduleFailed = false;
    } catch (error) {
      console.error(error);
      lastScheduleFailed = true;
    }
    return !lastScheduleFailed;
  },

  async cancel(id: string) {
    const uuid = (await listUuids()).find((each) => alertIdOf(each) === id);
    if (uuid) await TeaAlarm?.cancel(uuid);
  },

  list: async () => (await listUuids()).map(alertIdOf),

  getPermission(): AlertPermission {
    const permission = PERMISSIONS[authorization()];
    return permission === 'granted' && lastScheduleFailed ? 'alarmUnavailable' : permission;
  },

  requestPermission: () => TeaAlarm?.requestAuthorization(),

  onStop: (listener: (id: string) => void) =>
    TeaAlarm?.addListener('onStop', ({ id }) => listener(alertIdOf(id))),
};
