import { lastWeekendPath } from './lastWeekendPath';

export const LINK_PREFIXES: string[] = [];

/** Opening the bare address leads to the last viewed weekend. A reload has history state, and keeps its screen. */
export function launchUrl(): string {
  const path = lastWeekendPath();
  if (path && location.pathname === '/' && history.state === null) history.replaceState(null, '', `/${path}`);
  return location.href;
}

/** A browser replays no link by itself. */
export function noteLinkUsed(): void {}

/** A page has only its own server. */
export function serverOfLink(): undefined {}
