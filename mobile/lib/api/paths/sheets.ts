import type { ImportKind } from '@crew-travel/contract/imports/sheets';
import { boardPaths } from './board';

const { weekend } = boardPaths;

export const sheetPaths = {
  inviteLinks: '/invites/sheet',
  import: (kind: ImportKind, weekendId = ''): string =>
    kind === 'people' ? '/people/import' : `${weekend(weekendId)}/import/${kind}`,
  plan: (weekendId: string): string => `${weekend(weekendId)}/export/itinerary`,
  rooms: (weekendId: string): string => `${weekend(weekendId)}/export/rooms`,
  roomChanges: (weekendId: string): string => `${weekend(weekendId)}/export/room-changes`,
  roomingLists: (weekendId: string): string => `${weekend(weekendId)}/rooming-lists`,
  listSent: (weekendId: string, hotelId: string): string =>
    `${weekend(weekendId)}/rooming-lists/${hotelId}/sent`,
};
