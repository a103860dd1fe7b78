import { getLinkingURL } from 'expo-linking';
import { lastWeekendPath } from './lastWeekendPath';

/** The link that opened the app, else the last viewed weekend. */
export function launchUrl(): string | null {
  const link = getLinkingURL();
  const path = lastWeekendPath();
  const isOwnLink = link !== null && !link.includes('expo-development-client');
  return isOwnLink ? link : path && `crewtravel://${path}`;
}
