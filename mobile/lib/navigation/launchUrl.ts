import Constants from 'expo-constants';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { runtime } from '../runtime';
import { findAccountLink } from '../session/accountLink';
import { lastWeekendPath } from './lastWeekendPath';

const USED_LINK = 'usedLink';

const linkDomain: unknown = Constants.expoConfig?.extra?.linkDomain;
export const LINK_PREFIXES = [
  'crewtravel://',
  ...(typeof linkDomain === 'string' ? [`https://${linkDomain}`] : []),
];

let lastLink = '';

/** Android keeps the last link for as long as the process lives, which is longer than the screens do. */
function takeLink(link: string): void {
  lastLink = link;
  clearInitialURL();
}
addEventListener('url', ({ url }) => takeLink(url));

/** The server from which the link with this token came, if it was the last to open the app. */
export function serverOfLink(token: string): string | undefined {
  const opened = findAccountLink(lastLink);
  return opened?.token === token ? opened.server : undefined;
}

/** Android starts an app from its recent apps with the link that first opened it. */
export function noteLinkUsed(token: string): void {
  SecureStore.setItemAsync(USED_LINK, token).catch(() => undefined);
}

function isReplayed(link: string): boolean {
  const token = findAccountLink(link)?.token;
  return (
    token !== undefined &&
    runtime.store.getState().session.account !== null &&
    SecureStore.getItem(USED_LINK) === token
  );
}

/** The link that opened the app, else the last viewed weekend. */
export function launchUrl(): string | null {
  const link = getLinkingURL();
  if (link) takeLink(link);
  const path = lastWeekendPath();
  const isOwnLink = link !== null && !link.includes('expo-development-client') && !isReplayed(link);
  return isOwnLink ? link : path && `crewtravel://${path}`;
}
