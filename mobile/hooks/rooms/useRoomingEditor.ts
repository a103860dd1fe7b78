import { nightsAway, type Away } from '@crew-travel/contract/journey/nightsAway';
import { roomingBoard, type RoomingBoard, type Waiting } from '@crew-travel/contract/rooms/roomingBoard';
import {
  concernsAbout,
  isSameGuest,
  planWithGuestIn,
  planWithGuestsSwapped,
  type Guest,
} from '@crew-travel/contract/rooms/roomMoves';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import type { SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { sharingRules, type SharingRules } from '@crew-travel/contract/rooms/sharingRules';
import { useMemo, useState } from 'react';
import type { OfficeView } from '@/lib/office/officeView';
import { waitingInOrder } from '@/lib/rooms/gridRows';
import { useHand, type Hand } from '@/hooks/board/useHand';
import { usePlanJourneys } from '@/hooks/board/usePlanJourneys';

export type RoomingPanel =
  | { kind: 'addHotel' | 'fill' | 'tools' }
  | { kind: 'hotel' | 'block'; hotelId: string }
  | { kind: 'room' | 'chooseGuest'; roomId: string }
  | { kind: 'marks'; userId: string };

/** The rooming board's state, and every edit that is made on it. */
export interface RoomingEditor extends Hand<Guest, RoomingPanel> {
  away: Map<string, Away>;
  board: RoomingBoard;
  waiting: Waiting[];
  marks: SharingMarks[];
  rules: SharingRules;
  freeOnly: boolean;
  setFreeOnly(freeOnly: boolean): void;
  move(guest: Guest, roomId: string | null): Promise<boolean>;
  swap(a: Guest, b: Guest): Promise<boolean>;
}

export function useRoomingEditor(office: OfficeView, marks: SharingMarks[]): RoomingEditor {
  const { plan, nameOf, departed } = office;
  const [freeOnly, setFreeOnly] = useState(false);
  const party = usePlanJourneys(office);
  const away = useMemo(() => nightsAway(plan, party), [plan, party]);
  const board = useMemo(() => roomingBoard(plan, nameOf, away, departed), [plan, nameOf, away, departed]);
  const waiting = useMemo(() => waitingInOrder(board, office), [board, office]);
  const rules = useMemo(() => sharingRules(marks), [marks]);

  const isStillThere = (guest: Guest): boolean => {
    const place = guest.roomId ? plan.rooms.find(({ id }) => id === guest.roomId)?.occupants : waiting;
    return place?.some((own) => isSameGuest(own, guest)) ?? false;
  };
  const { putDown, ...hand } = useHand<Guest, RoomingPanel>(office, isStillThere, (before, after) =>
    concernsAbout(before, after, rules, nameOf),
  );
  const nameOfRoom = (roomId: string | null): string => {
    const room = plan.rooms.find(({ id }) => id === roomId);
    return room ? roomName(room) : 'the waiting list';
  };

  return {
    ...hand,
    away,
    board,
    waiting,
    marks,
    rules,
    freeOnly,
    setFreeOnly,
    move: (guest, roomId) =>
      putDown(
        roomId ? `Put a guest in ${nameOfRoom(roomId)}` : `Took a guest out of ${nameOfRoom(guest.roomId)}`,
        planWithGuestIn(plan, guest, roomId),
      ),
    swap: (a, b) =>
      putDown(
        `Swapped guests between ${nameOfRoom(a.roomId)} and ${nameOfRoom(b.roomId)}`,
        planWithGuestsSwapped(plan, a, b),
      ),
  };
}
