import { AppRegistry, NativeModules } from 'react-native';

import { AndroidWidget, headlessTasks, NotifeeApiModule } from './phone/androidModules';
import { expoModules } from './phone/expoModules';
import { resetPhone } from './phone/phone';

// Only native modules are faked, so each library's own JavaScript runs, with its checks.
Object.assign(NativeModules, { AndroidWidget, NotifeeApiModule });
Object.assign(globalThis.expo.modules, expoModules);
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, task) => headlessTasks.set(name, task));

// The preset poses as Expo Go, which this app never runs in.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

beforeEach(resetPhone);
