import type { Occupancy, PlanRoom } from '@crew-travel/contract/plan/plan';
import { peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import { overlaps, roomName } from '@crew-travel/contract/plan/roomNights';
import type { ReactElement } from 'react';
import { PeoplePicker } from '@/components/office/fields/PeoplePicker';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { nightsText } from '@/lib/rooms/nightWords';

interface Props {
  room: PlanRoom;
  editor: RoomingEditor;
  onPick: (guest: Occupancy) => void;
  onClose: () => void;
}

/** Anyone in the team: those who wait come first and bring their own nights, and the rest get the room's. */
export function GuestPicker({
  room,
  editor: { office, waiting, busy },
  onPick,
  onClose,
}: Props): ReactElement {
  const wants = new Map(waiting.filter((want) => overlaps(want, room)).map((want) => [want.userId, want]));
  const housed = new Set(office.plan.rooms.flatMap(peopleNamedIn));
  const present = new Set(peopleNamedIn(room));
  const rank = (userId: string): number => (wants.has(userId) ? 0 : housed.has(userId) ? 2 : 1);
  const people = office.people
    .filter(({ id }) => wants.has(id) || !present.has(id))
    .sort((a, b) => rank(a.id) - rank(b.id));

  return (
    <PeoplePicker
      single
      title={`Who goes in ${roomName(room)}?`}
      people={people}
      busy={busy}
      detailOf={({ id }) => {
        const want = wants.get(id);
        return want ? `No bed: ${nightsText(want)}` : housed.has(id) ? 'Has a bed already' : undefined;
      }}
      onDone={([userId]) => {
        if (!userId) return;
        const { checkIn, checkOut } = wants.get(userId) ?? room;
        onPick({ userId, checkIn, checkOut });
      }}
      onClose={onClose}
    />
  );
}
