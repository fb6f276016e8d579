import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import readySound from '@assets/sounds/tea_ready.wav';
import type { Ringer } from './types';

const BUZZ_EVERY_MS = 1200;

const buzz = () => notificationAsync(NotificationFeedbackType.Warning).catch(console.error);

let stopRing: (() => void) | undefined;

export const ringer: Ringer = {
  async start() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (stopRing) return;
    const player = createAudioPlayer(readySound);
    const buzzing = setInterval(buzz, BUZZ_EVERY_MS);
    stopRing = () => {
      clearInterval(buzzing);
      player.pause();
      player.remove();
    };
    void buzz();
    player.loop = true;
    player.play();
  },

  stop() {
    stopRing?.();
    stopRing = undefined;
  },
};
