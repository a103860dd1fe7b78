import type { Obstacle, Reach } from '@crew-travel/contract/notifications/reach';

const WAY_NAMES: Record<Reach['ways'][number], string> = {
  phoneApp: 'App push',
  webApp: 'Browser push',
  mail: 'Mail',
  link: 'Personal link',
};

export const OBSTACLE_WORDS: Record<Obstacle, string> = {
  noApp: 'No app',
  notSignedIn: 'Not signed in',
  switchedOff: 'Notifications switched off',
  mailRefused: 'Mail refused',
  pushFailing: 'Last push failed',
  noPush: 'Notifications not set up',
};

export function reachInWords({ ways, obstacle }: Reach): string {
  if (!obstacle) return ways.map((way) => WAY_NAMES[way]).join(' · ');
  if (ways.includes('link')) return 'Personal link: call or text';
  // Their state says that one already.
  return obstacle === 'notSignedIn'
    ? 'Call or text'
    : `Call or text: ${OBSTACLE_WORDS[obstacle].toLowerCase()}`;
}
