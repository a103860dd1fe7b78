import type { Obstacle, Reach } from '@crew-travel/contract/notifications/reach';

const WAY_NAMES: Record<Reach['ways'][number], string> = {
  phoneApp: 'App push',
  webApp: 'Browser push',
  mail: 'Mail',
};

export const OBSTACLE_WORDS: Record<Obstacle, string> = {
  notSignedIn: 'Not signed in',
  switchedOff: 'Notifications switched off',
  mailRefused: 'Mail refused',
  pushFailing: 'Last push failed',
  noPush: 'Notifications not set up',
};

export function reachInWords({ ways, obstacle }: Reach): string {
  if (!obstacle) return ways.map((way) => WAY_NAMES[way]).join(' · ');
  // Their state says that one already.
  return obstacle === 'notSignedIn'
    ? 'Call or text'
    : `Call or text: ${OBSTACLE_WORDS[obstacle].toLowerCase()}`;
}
