const fresh = () => ({
  /** Each is `granted`, `denied` or `unasked`. `alarms` is `unavailable` before iOS 26. */
  notifications: 'granted',
  alarms: 'granted',
  allowsCountdown: true,
  /** What the user says to a prompt. A test may give a promise, to leave the prompt open. */
  answer: 'granted',
  prompts: 0,
  schedulingFails: false,
  openedSettings: [],
  /** By id: `{ at, title, body, sound, exact, repeats, soundsOnSilent }`, waiting or on show. */
  alerts: new Map(),
  channels: new Map(),
  /** `{ endsAt, paused }`, and the platform's own description. */
  countdown: null,
  widgets: {},
  speaker: { playing: false, loop: false, playsInSilentMode: false },
  buzzes: 0,
});

/** What the faked native modules share: the state of the system outside the app. */
export const phone = fresh();

export const resetPhone = () => void Object.assign(phone, fresh());

export async function prompt(permission: 'notifications' | 'alarms') {
  if (phone[permission] !== 'unasked') return;
  phone.prompts += 1;
  phone[permission] = await phone.answer;
}

export function hold(id, alert) {
  if (phone.schedulingFails) throw new Error('The system refused the alert');
  phone.alerts.set(id, { ...alert, id });
}

const byTime = () => [...phone.alerts.values()].sort((first, second) => first.at - second.at);

export const waitingAlerts = () => byTime().filter(({ at }) => at > Date.now());
export const firedAlerts = () => byTime().filter(({ at }) => at <= Date.now());
