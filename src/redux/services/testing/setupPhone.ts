import { NativeModules } from 'react-native';

import { AndroidWidget, NotifeeApiModule } from './phone/androidModules';
import { expoModules } from './phone/expoModules';
import { resetPhone } from './phone/phone';

// Only native modules are faked, so each library's own JavaScript runs, with its checks.
Object.assign(NativeModules, { AndroidWidget, NotifeeApiModule });
Object.assign(globalThis.expo.modules, expoModules);

beforeEach(resetPhone);
