import type { PlanHotel } from '@crew-travel/contract/plan/plan';
import { overlaps } from '@crew-travel/contract/plan/roomNights';
import { hotelFinder } from './matchHotels';
import type { RoomLine } from './readLines';
import type { Rooming, Stay } from './rooming';
import { nightsWords } from './roomingLists';
import { roomKey } from './sentLists';

export interface MatchedLine {
  line: RoomLine;
  hotel: PlanHotel;
  /** The stay of the guest's that the line speaks of. */
  held: Stay | undefined;
}

/** Finds each line's hotel, and the stay that its guest already has. A hotel's reply may name neither. */
export function matchStays(lines: RoomLine[], rooming: Rooming): MatchedLine[] {
  const { plan, questions, stays } = rooming;
  const byId = new Map(plan.hotels.map((hotel) => [hotel.id, hotel]));
  const claimed = new Set<Stay>();

  function heldBy(
    { userId, nights, key, roomNumber, row }: RoomLine,
    hotel?: PlanHotel,
  ): Stay | undefined | null {
    let options = (stays.get(userId ?? '') ?? []).filter(
      (stay) =>
        !claimed.has(stay) &&
        (!hotel || stay.room.hotelId === hotel.id || !nights || overlaps(stay.own, nights)),
    );
    for (const fits of [
      ({ room }: Stay) => room.hotelId === hotel?.id,
      ({ own }: Stay) => nights && overlaps(own, nights),
      ({ room }: Stay) => roomKey(room.id) === key || room.roomNumber === roomNumber,
    ]) {
      if (options.length > 1 && options.some(fits)) options = options.filter(fits);
    }
    if (options.length < 2) return options[0];
    const answer = questions.ask({
      key: `stay ${row.number} ${userId}`,
      place: row.place('name'),
      message: 'This guest has more than one stay. Which is this row about?',
      choices: options.map(({ room, own }, index) => [
        String(index),
        `${byId.get(room.hotelId)?.name}, ${nightsWords(own)}`,
      ]),
    });
    return answer === null ? null : options[Number(answer)];
  }

  const hotelOf = hotelFinder(lines, rooming);
  const named = lines.map((line) => ({ line, hotel: hotelOf(line) }));
  const isInPlace = ({ line: { userId, nights }, hotel }: (typeof named)[number]): number =>
    Number(
      stays
        .get(userId ?? '')
        ?.some(({ room, own }) => room.hotelId === hotel?.id && (!nights || overlaps(own, nights))) ?? false,
    );
  // A guest's line for the stay that they have comes before their line for another.
  const heldOf = new Map<RoomLine, Stay | undefined | null>();
  for (const { line, hotel } of [...named].sort((a, b) => isInPlace(b) - isInPlace(a))) {
    const held = hotel === null ? null : heldBy(line, hotel);
    if (held) claimed.add(held);
    heldOf.set(line, held);
  }
  return named.flatMap(({ line, hotel: stated }) => {
    const held = heldOf.get(line);
    const hotel = stated ?? byId.get(held?.room.hotelId ?? '');
    return hotel && held !== null ? [{ line, hotel, held }] : [];
  });
}
