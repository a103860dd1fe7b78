import type { Away } from '@crew-travel/contract/journey/nightsAway';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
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
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import type { OfficeView } from '@/lib/office/officeView';
import { waitingInOrder, type RoomFilter } from '@/lib/rooms/gridRows';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { useNightsAway } from './useNightsAway';

export type RoomingPanel =
  | { kind: 'addHotel' | 'fill' | 'tools' }
  | { kind: 'hotel' | 'block'; hotelId: string }
  | { kind: 'room' | 'chooseGuest'; roomId: string }
  | { kind: 'marks'; userId: string };

/** The rooming board's state, and every edit that is made on it. */
export interface RoomingDesk {
  office: OfficeView;
  away: Map<string, Away>;
  board: RoomingBoard;
  waiting: Waiting[];
  marks: SharingMarks[];
  rules: SharingRules;
  filter: RoomFilter;
  panel: RoomingPanel | null;
  /** Whoever was tapped or is being dragged, until they are put somewhere. */
  held: Guest | null;
  dragging: boolean;
  busy: boolean;
  setFilter(filter: RoomFilter): void;
  open(panel: RoomingPanel | null): void;
  hold(guest: Guest | null): void;
  drag(guest: Guest | null): void;
  move(guest: Guest, roomId: string | null): Promise<boolean>;
  swap(a: Guest, b: Guest): Promise<boolean>;
  /** Saves the difference from `from`, asking first if it crowds a room, lengthens it or breaks a mark. */
  save(summary: string, next: Plan, from?: Plan): Promise<boolean>;
}

/** A guest whom someone else has moved in the meantime is no longer in hand. */
function stillThere(guest: Guest | undefined, plan: Plan, waiting: Waiting[]): Guest | null {
  if (!guest) return null;
  const place = guest.roomId ? plan.rooms.find(({ id }) => id === guest.roomId)?.occupants : waiting;
  return place?.some((own) => isSameGuest(own, guest)) ? guest : null;
}

export function useRoomingDesk(office: OfficeView, marks: SharingMarks[]): RoomingDesk {
  const { plan, nameOf, departed } = office;
  const { submit, busy } = usePlanWriter(plan.weekend.id);
  const [filter, setFilter] = useState<RoomFilter>({ search: '', freeOnly: false });
  const [panel, open] = useState<RoomingPanel | null>(null);
  const [hand, setHand] = useState<{ guest: Guest; dragging: boolean } | null>(null);
  const away = useNightsAway(office);
  const board = useMemo(() => roomingBoard(plan, nameOf, away, departed), [plan, nameOf, away, departed]);
  const waiting = useMemo(() => waitingInOrder(board, office), [board, office]);
  const rules = useMemo(() => sharingRules(marks), [marks]);

  const save: RoomingDesk['save'] = async (summary, next, from = plan) => {
    if (busy) {
      showToast('The last edit is still being saved. Try again in a moment.');
      return false;
    }
    const concerns = concernsAbout(from, next, rules, nameOf);
    const question = { title: 'Go ahead anyway?', message: concerns.join('\n'), confirmLabel: 'Go ahead' };
    if (concerns.length > 0 && !(await askToConfirm(question))) return false;
    return submit({ summary, operations: operationsBetween(from, next) });
  };
  const putDown = async (summary: string, next: Plan): Promise<boolean> => {
    const putting = hand;
    const saved = await save(summary, next);
    if (saved) setHand((now) => (now === putting ? null : now));
    return saved;
  };
  const nameOfRoom = (roomId: string | null): string => {
    const room = plan.rooms.find(({ id }) => id === roomId);
    return room ? roomName(room) : 'the waiting list';
  };

  return {
    office,
    away,
    board,
    waiting,
    marks,
    rules,
    filter,
    panel,
    held: stillThere(hand?.guest, plan, waiting),
    dragging: hand?.dragging ?? false,
    busy,
    setFilter,
    open,
    save,
    hold(guest) {
      setHand(guest && { guest, dragging: false });
      // The search that found them would hide the rooms that they can go to.
      if (guest) setFilter((old) => ({ ...old, search: '' }));
    },
    drag: (guest) => setHand(guest && { guest, dragging: true }),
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
