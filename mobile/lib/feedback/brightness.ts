import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

let usual: number | undefined;
let turn: Promise<void> = Promise.resolve();

async function raise(): Promise<void> {
  usual ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  if (usual === undefined) return;
  // On iOS the level outlives the app, so it has to be put back by hand.
  await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(usual));
  usual = undefined;
}

/** Calls take turns, so that closing a pass at once never leaves the screen at full. */
export function setFullBrightness(isOn: boolean): Promise<void> {
  turn = turn.catch(() => undefined).then(isOn ? raise : restore);
  return turn;
}
