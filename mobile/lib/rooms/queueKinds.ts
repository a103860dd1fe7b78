import { travelPaths } from '@/lib/api/travelPaths';
import { travelKeys } from '@/lib/query/travelKeys';
import type { QueueKind } from '../queue/types';

export interface NumberEntry {
  weekendId: string;
  roomId: string;
  roomNumber: string;
  /** The number on screen when this one was typed. An entry stored by 0.2 lacks it, and so replaces none. */
  replaces?: string | null;
  lookedAgain?: boolean;
}

/** A room number is typed at a hotel's desk, often before the phone is on its Wi-Fi. */
export const roomNumberKind: QueueKind<NumberEntry> = {
  name: 'roomNumber',
  send: ({ id, payload: { weekendId, roomId, ...given } }, { api }) =>
    api.put(travelPaths.rooms.number(weekendId, roomId), { replaces: null, ...given, clientId: id }),
  delivered: (_, { payload }, { reads }) => reads.refresh(travelKeys.trip(payload.weekendId)),
};
