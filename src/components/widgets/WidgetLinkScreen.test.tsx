import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { widgetLink } from '@tea/core/widgets/widgetLink';
import { phone, waitingAlerts } from '@/redux/services/testing/phone/phone';
import { prepareDevice } from '../testing/prepareDevice';
import { renderApp, tap } from '../testing/renderApp';

const routeTo = (tea, link = {}) =>
  widgetLink({ doseId: tea.dose.id, ...link }).replace('teacompanion:/', '');

const expectSteeping = async (typeName: string) => {
  await screen.findByTestId('pause');
  await waitFor(() => expect(screen.getByText(new RegExp(typeName))).toBeOnTheScreen());
};

test('a widget puts its tea and water on Brew', async () => {
  const [red] = await prepareDevice({ typeNames: ['Red', 'Mint'] });
  await renderApp(routeTo(red, { waterMl: 750 }));
  expect(await screen.findByTestId('tea-grams')).toHaveTextContent('7.5');
  await tap('start-brew');
  await expectSteeping('Red');
});

test('a dose that is gone leads to Brew, which says so', async () => {
  await prepareDevice();
  await renderApp('/widget?doseId=gone&startTicket=1');
  expect(await screen.findByTestId('start-brew')).toBeOnTheScreen();
  expect(screen.getByText(/مب موجودة/)).toBeOnTheScreen();
});

test('without premium the quick timer opens the Paywall and starts nothing', async () => {
  const [red] = await prepareDevice();
  await renderApp(routeTo(red, { startTicket: 1 }));
  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
  expect(phone.alerts.size).toBe(0);
});

test('the quick timer starts a steep, and asks before it replaces one', async () => {
  const [red, mint] = await prepareDevice({ typeNames: ['Red', 'Mint'], premium: true });
  await renderApp(routeTo(red, { startTicket: 1 }));
  await expectSteeping('Red');
  expect(waitingAlerts()).toHaveLength(1);

  act(() => router.navigate(routeTo(mint, { startTicket: 2 })));
  await tap('dismiss');
  await expectSteeping('Red');

  act(() => router.navigate(routeTo(mint, { startTicket: 3 })));
  await tap('confirm');
  await expectSteeping('Mint');
});

test('a link that the system replays starts no second timer', async () => {
  const [red] = await prepareDevice({ premium: true });
  await renderApp(routeTo(red, { startTicket: 1 }));
  await tap('cancel', 'confirm');
  await screen.findByTestId('start-brew');
  screen.unmount();

  await renderApp(routeTo(red, { startTicket: 1 }));
  expect(await screen.findByTestId('start-brew')).toBeOnTheScreen();
  expect(screen.queryByTestId('steep-bar')).toBeNull();
});
