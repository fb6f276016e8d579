import { countdownOf } from '@tea/core/alerts/countdownOf';
import { paused, started } from '@tea/core/steep/steep';
import { SAMPLE_POT } from '@tea/core/testing/samples';
import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { TeaAlarm } from '@modules/tea-alarm';
import { phone, waitingAlerts } from '../testing/phone/phone';
import { renderIosLayout } from '../testing/phone/renderIosLayout';
import { textsOf, viewsOf } from '../testing/phone/viewTree';
import { createDeviceServices } from './createDeviceServices';

const { notifications, lockScreen } = createDeviceServices();
const now = Date.now();
const steep = started({ brewId: 'brew', pot: SAMPLE_POT, lockScreen: 'wanted' }, now);

async function liveActivity(shown, environment) {
  await lockScreen.show(countdownOf(inStandardArabic, shown, now));
  return renderIosLayout('Steep', phone.countdown.props, environment);
}

const timersIn = (view) => viewsOf(view).flatMap(({ props }) => props.timerInterval ?? []);

test('the Live Activity counts down by itself on the lock screen and in the Dynamic Island', async () => {
  const { banner, expandedBottom, compactTrailing, compactLeading, minimal } =
    await liveActivity(steep);
  for (const view of [banner, expandedBottom, compactTrailing])
    expect(timersIn(view)).toContainEqual({ lower: now, upper: steep.endsAt });
  expect(textsOf(banner)).toEqual(['الشاي يُنقع', 'Sample Tea · Red']);
  expect([compactLeading.type, minimal.type]).toEqual(['ImageView', 'ImageView']);
});

test('it stands still while paused, and never goes stale then', async () => {
  const { banner, compactTrailing } = await liveActivity(paused(steep, now + 60_000));
  expect(timersIn(banner)).toEqual([]);
  expect(textsOf(compactTrailing)).toEqual(['4:00']);
  expect(phone.countdown.staleDate).toBeUndefined();
});

test('it goes stale at the end, and then says that the tea is ready', async () => {
  const { banner } = await liveActivity(steep, { isStale: true });
  expect(phone.countdown.staleDate).toBe(steep.endsAt);
  expect([textsOf(banner)[0], timersIn(banner)]).toEqual(['الشاي جاهز', []]);
});

test('a widget with no props yet draws a placeholder', () => {
  const { props } = renderIosLayout('Suggestion', {});
  expect(props.modifiers.map(({ $type }) => $type)).toContain('containerBackground');
});

test.each([
  ['before iOS 26', () => (phone.alarms = 'unavailable')],
  [
    'when AlarmKit throws',
    () => TeaAlarm.schedule.mockRejectedValueOnce(new Error('Too many alarms')),
  ],
])('%s a time-sensitive notification stands in, with a warning', async (_, arrange) => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  arrange();
  await notifications.schedule(Date.now() + 600_000, 'end', { title: 'Ready', body: '', stop: '' });
  expect(waitingAlerts()).toMatchObject([
    { interruptionLevel: 'timeSensitive', sound: 'tea_ready.wav' },
  ]);
  expect(await notifications.getPermission()).toBe('alarmUnavailable');
});
