import { Platform } from 'react-native';

import { SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { palettes } from '@/components/ui/palette';
import { renameInBook, saveDose } from '../../bookThunks';
import { entitlementChanged } from '../../entitlementSlice';
import { systemColors } from '../../services/device/systemColors';
import { runHeadlessTask } from '../../services/testing/phone/androidModules';
import { phone } from '../../services/testing/phone/phone';
import { renderIosLayout } from '../../services/testing/phone/renderIosLayout';
import { textsOf } from '../../services/testing/phone/viewTree';
import { changeSettings } from '../../settingsSlice';
import { finishSteep } from '../../steepThunks';
import { minute, openApp, startEachAtNoon } from '../../testing/onThePhone';

startEachAtNoon();

/** What the home screen shows now. */
function widget(name: string, colorScheme = 'light') {
  if (Platform.OS === 'android') {
    const view = phone.widgets[name][colorScheme];
    return { view, texts: textsOf(view), url: view.props.clickActionData.uri };
  }
  const { props } = phone.widgets[name].findLast(({ timestamp }) => timestamp <= Date.now());
  const view = renderIosLayout(name, props, { colorScheme });
  const { url } = view.props.modifiers.find(({ $type }) => $type === 'widgetURL');
  return { view, texts: textsOf(view), url };
}

async function openWithTea() {
  const app = await openApp();
  const { saved: tea } = await app.act(saveDose({ ...SAMPLE_RECIPE, note: '' }));
  const startTrial = async () =>
    app.act(entitlementChanged(await app.services.billing.purchase('trial')));
  return { ...app, tea, startTrial };
}

test('a new user’s widgets are empty or locked, in the app’s colours', async () => {
  await openApp();
  expect(widget('Suggestion').texts).toEqual(['شو نسوّي؟', 'ما شي چاي للحين', 'نضيف أول چاي']);
  expect(widget('LastDose').texts).toEqual(['آخر وزنة', 'مع الاشتراك المميّز', 'عرض الخطط']);
  expect(widget('QuickTimer').url).toBe('teacompanion://paywall?reason=widgets');
  expect(palettes).toMatchObject(systemColors);
  for (const scheme of ['light', 'dark'])
    expect(JSON.stringify(widget('Suggestion', scheme).view)).toContain(palettes[scheme].ground);
});

test('they follow the book, the voice, premium and the last brew', async () => {
  const { act, start, startTrial, tea } = await openWithTea();
  expect(widget('Suggestion').url).toBe(`teacompanion://widget?doseId=${tea.dose.id}`);

  await act(renameInBook(tea.type.id, 'كرك'));
  await act(changeSettings({ language: 'gulf', digits: 'arabic' }));
  expect(widget('Suggestion').texts).toEqual(['شنو نسوّي؟', 'كرك', 'Sample Tea']);

  await startTrial();
  expect(widget('QuickTimer').texts).toEqual(['مؤقّت سريع', 'نخدّره ٥:٠٠', 'Sample Tea · كرك']);

  await start({ doseId: tea.dose.id, typeId: tea.type.id });
  await act(finishSteep());
  expect(widget('LastDose').texts).toEqual(['آخر وزنة', 'كرك', '٧٫٥ غ شاهي و٣٠ غ سكر حق ٧٥٠ مل']);
});

test('they lock when the trial ends with the app closed', async () => {
  await (await openWithTea()).startTrial();
  expect(widget('LastDose').url).not.toContain('paywall');

  jest.setSystemTime(minute(7 * 24 * 60));
  if (Platform.OS === 'android')
    await runHeadlessTask('RNWidgetBackgroundTask', {
      widgetAction: 'WIDGET_UPDATE',
      widgetName: 'LastDose',
    });
  expect(widget('LastDose').url).toContain('paywall');
});
