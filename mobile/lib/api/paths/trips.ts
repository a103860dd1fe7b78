export const tripPaths = {
  weekends: '/weekends',
  trip: (weekendId: string): string => `/weekends/${encodeURIComponent(weekendId)}/trip`,
  receipts: (weekendId: string): string => `/weekends/${encodeURIComponent(weekendId)}/receipts`,
};

export function weekendIdIn(path: string): string | undefined {
  return /^\/weekends\/([^/?]+)/.exec(path)?.[1];
}
