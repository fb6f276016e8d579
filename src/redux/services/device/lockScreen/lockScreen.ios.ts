import { createLiveActivity } from 'expo-widgets';

import { appLink } from '@tea/core/link/appLink';
import { systemColors } from '../systemColors';
import { liveActivityLayout } from './liveActivityLayout';
import type { LockScreen } from './types';

const activities = createLiveActivity('Steep', liveActivityLayout);

export const lockScreen: LockScreen = {
  async show(countdown) {
    // The Dynamic Island is always black, so the dark colours serve throughout.
    const props = { ...countdown, colors: systemColors.dark };
    // A closed app cannot end its activity. Going stale is what turns it to "ready".
    const staleDate = countdown.pausedClock ? undefined : new Date(countdown.endsAt);
    try {
      const [current] = activities.getInstances();
      if (current) await current.update(props, staleDate);
      else activities.start(props, appLink('timer'), staleDate);
      return true;
    } catch {
      // expo-widgets has no other way to tell that Live Activities are switched off.
      return false;
    }
  },

  async hide() {
    await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
  },
};
