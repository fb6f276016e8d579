import { Asset } from 'expo-asset';

import { soundOf, type AlertKind } from '@tea/core/alerts/alert';
import readySound from '@assets/sounds/tea_ready.wav';
import reminderSound from '@assets/sounds/tea_reminder.wav';

const FILES = { tea_ready: readySound, tea_reminder: reminderSound };

const decoded = new Map<string, AudioBuffer>();
let speaker: AudioContext | undefined;

/** Web Audio, because once a tap has woken it, it may play at any time and in a hidden tab. */
function openSpeaker() {
  const context = new AudioContext();
  for (const gesture of ['pointerup', 'keydown'])
    window.addEventListener(gesture, () => void context.resume(), { capture: true });
  return context;
}

/** Called when an alert is set, so that its sound needs no connection when it is due. */
export async function loadSound(kind: AlertKind) {
  const context = (speaker ??= openSpeaker());
  const { uri } = Asset.fromModule(FILES[soundOf(kind)]);
  const buffer =
    decoded.get(uri) ?? (await context.decodeAudioData(await (await fetch(uri)).arrayBuffer()));
  decoded.set(uri, buffer);
  return { context, buffer };
}

/** The end's sound repeats until it is stopped. */
export async function playSound(kind: AlertKind) {
  const { context, buffer } = await loadSound(kind);
  const source = new AudioBufferSourceNode(context, { buffer, loop: kind === 'end' });
  source.connect(context.destination);
  source.start();
  return source;
}
