import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import * as stores from '@/redux/store';
import { renderApp, tap } from '../testing/renderApp';

// The browser tests use the real server. These cover what only a phone does.

const PLACE = { category: 'shop', address: '', hours: '', consented: true, phone: '+97140000000' };
const mockPlaces = [
  { ...PLACE, id: 'near', name: 'Zayed Sample', lat: 24.45, lon: 54.39 },
  { ...PLACE, id: 'far', name: 'Deira Sample', lat: 25.27, lon: 55.3 },
];
const mockSend = jest.fn(async () => ({ items: mockPlaces, next: null }));

jest.mock('@/redux/services/network/createSender', () => ({ createSender: () => mockSend }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 24.471357, longitude: 54.372468 } }),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: 'DateTimePicker' }));

async function openShops({
  permission = { status: 'undetermined' },
  hasAndroidMapsKey = true,
} = {}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  await renderApp();
  await tap('onboarding-next', 'onboarding-next', 'tab-shops');
  await screen.findByTestId('sorted-by-name');
}

const firstRow = () => screen.getAllByTestId('place-row')[0];

test('location is asked for on a tap, and planted coordinates stay out of Redux', async () => {
  const makeStore = jest.spyOn(stores, 'makeStore');
  await openShops();
  expect(firstRow()).toHaveTextContent(/Deira/);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await tap('use-location');
  await waitFor(() => expect(firstRow()).toHaveTextContent(/Zayed.*3 كم/));
  const kept = JSON.stringify([makeStore.mock.results[0].value.getState(), mockSend.mock.calls]);
  expect(kept).toContain('24.45');
  expect(kept).not.toMatch(/24\.47|54\.37/);
});

test('a lasting refusal leads to the settings, and Call to the dialler', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openShops({ permission: { status: 'denied', canAskAgain: false } });
  await tap('use-location');
  expect(openSettings).toHaveBeenCalled();
  fireEvent.press(firstRow());
  await tap('call');
  expect(openURL).toHaveBeenCalledWith('tel:+97140000000');
});

test('the map opens on the whole country, and a pin opens its place', async () => {
  await openShops();
  await tap('use-location', 'show-map');
  const { props } = await screen.findByLabelText('خريطة الإمارات');
  expect(props.initialRegion).toMatchObject({ latitude: 24.5, latitudeDelta: 4 });
  expect(props.showsUserLocation).toBeUndefined();
  fireEvent.press(screen.getByLabelText('Deira Sample'));
  await tap('place-row');
  expect(await screen.findByTestId('place-facts')).toHaveTextContent(/Deira/);
});

test('without a Google key only iOS mounts the map', async () => {
  await openShops({ hasAndroidMapsKey: false });
  await tap('show-map');
  await waitFor(() =>
    expect({
      maps: screen.UNSAFE_queryAllByType('MapView').length,
      notices: screen.queryAllByTestId('no-map').length,
    }).toEqual(Platform.OS === 'ios' ? { maps: 1, notices: 0 } : { maps: 0, notices: 1 }),
  );
});

test("an event's day comes from the system's picker", async () => {
  await openShops();
  act(() => router.push('/suggest-place'));
  await tap('category-event', 'startsAt-input');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2099, 2, 1));
  await waitFor(() =>
    expect(screen.getByTestId('startsAt-input')).toHaveTextContent('1 مارس 2099'),
  );
});
