import { lockScreen } from './lockScreen/lockScreen';
import { notifications } from './notifications/notifications';
import { ringer } from './ringer/ringer';
import { widgets } from './widgets/widgets';

export const createDeviceServices = () => ({ notifications, ringer, lockScreen, widgets });
