export const roomPaths = {
  hotels: '/hotels',
  pairings: '/people/pairings',
  sharing: '/people/sharing',
  number: (weekendId: string, roomId: string): string =>
    `/weekends/${encodeURIComponent(weekendId)}/rooms/${encodeURIComponent(roomId)}/number`,
};
