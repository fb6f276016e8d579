import { playSound } from './browserSounds';
import type { Ringer } from './types';

const BUZZES = [600, 300, 600, 900, 600, 300, 600];

let playing: AudioBufferSourceNode | undefined;

export const ringer: Ringer = {
  async start() {
    if (playing) return;
    navigator.vibrate?.(BUZZES);
    playing = await playSound('end');
  },

  stop() {
    playing?.stop();
    playing = undefined;
  },
};
