export const alertPaths = {
  devices: '/me/devices',
  notifications: '/me/notifications',
  calendar: '/me/calendar',
  statusByHand: (weekendId: string, itemId: string): string =>
    `/weekends/${encodeURIComponent(weekendId)}/itinerary/${encodeURIComponent(itemId)}/flight-status`,
};
