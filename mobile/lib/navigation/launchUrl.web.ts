import { lastWeekendPath } from './lastWeekendPath';

/** Opening the bare address leads to the last viewed weekend; a reload keeps its screen. */
export function launchUrl(): string {
  const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const path = lastWeekendPath();
  if (path && location.pathname === '/' && arrival?.type === 'navigate')
    history.replaceState(null, '', `/${path}`);
  return location.href;
}
