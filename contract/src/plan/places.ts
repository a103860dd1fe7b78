import { wordsOf } from '../text/matching';
import type { Plan, PlanHotel, PlanItem } from './plan';

// An address is written on one item, and serves every item of that weekend which names the same place.

type Placed = Pick<PlanItem, 'location'> & { start: { zone: string } };
type Places = Pick<Plan, 'items' | 'hotels'>;

const SPELT_WORD = /^[a-z]{4,}$/;
const ONES_HOME = /\bhome\b/;
const ONES_HOTEL = /^(the )?(team )?(hotel|(hotel )?(lobby|reception|entrance|car park))$/;

const bare = (name: string): string => wordsOf(name).join(' ');

/** One letter of one word is wrong, missing or swapped. "Gate A" and "Hall 2" have no such word to get wrong. */
function isRespelling(was: string, now: string): boolean {
  const [old, next] = [wordsOf(was), wordsOf(now)];
  if (old.length !== next.length) return old.join('') === next.join('');
  const [changed = 0, ...more] = old.flatMap((word, index) => (word === next[index] ? [] : index));
  const [one = '', other = ''] = [old[changed], next[changed]];
  if (more.length > 0 || ![one, other].every((word) => SPELT_WORD.test(word))) return false;
  const from = [...one, ''].findIndex((letter, index) => letter !== other[index]);
  const [a, b] = [one.slice(from), other.slice(from)];
  const swapped = a.charAt(1) + a.charAt(0) + a.slice(2);
  return b === swapped || b === a.slice(1) || [a, a.slice(1)].includes(b.slice(1));
}

/** A name that is only spelt better stays the same place, unless the new spelling has an address of its own. */
export function leavesPlace(
  was: Pick<PlanItem, 'location'> | undefined,
  now: Pick<PlanItem, 'location'>,
  addressThere: string,
): boolean {
  if (!was?.location || bare(was.location) === bare(now.location)) return false;
  return addressThere !== '' || !isRespelling(was.location, now.location);
}

/** What a maps app is asked for. Coordinates are exact, and a name helps it with a vague address. */
export function hotelDestination(
  hotel: Pick<PlanHotel, 'name' | 'address' | 'localAddress' | 'coordinates'>,
): string {
  const address = hotel.address || hotel.localAddress;
  return hotel.coordinates || (address && `${hotel.name}, ${address}`);
}

/** "Arrivals" is another place in another zone, and "Home" is another for everyone. Those get no name. */
function placeNamer({ hotels }: Places): (item: Placed) => string {
  const names = new Map<string, string>();
  return ({ location, start }) => {
    if (!names.has(location)) {
      const name = bare(location);
      names.set(location, ONES_HOME.test(name) || (hotels.length > 1 && ONES_HOTEL.test(name)) ? '' : name);
    }
    return names.get(location) ? `${start.zone} ${names.get(location)}` : '';
  };
}

/** A place that was given two addresses has none to hand on, since a guess could send someone to the wrong one. */
function addressesOf(items: readonly PlanItem[], placeOf: (item: Placed) => string): Map<string, string> {
  const addresses = new Map<string, string>();
  for (const item of items) {
    const place = item.address && placeOf(item);
    if (place)
      addresses.set(place, (addresses.get(place) ?? item.address) === item.address ? item.address : '');
  }
  return addresses;
}

/** Finds the address that a place has in this weekend, from another item or from the hotel of that name. */
export function addressBook(plan: Places): (item: Placed) => string {
  const placeOf = placeNamer(plan);
  const addresses = addressesOf(plan.items, placeOf);
  return (item) => {
    const place = placeOf(item);
    if (place && !addresses.has(place)) {
      const [hotel, namesake] = plan.hotels.filter(
        ({ name }) => placeOf({ ...item, location: name }) === place,
      );
      addresses.set(place, hotel && !namesake ? hotelDestination(hotel) : '');
    }
    return addresses.get(place) ?? '';
  };
}

/** Those whose item has another address after an edit, though the item itself may be untouched. */
export function peopleRedirected(before: Places, after: Places): string[] {
  const [was, now] = [addressBook(before), addressBook(after)];
  return after.items.flatMap((item) => (item.address || was(item) === now(item) ? [] : item.assigneeIds));
}

/** A hotel that is overwritten with another does not keep the first one's coordinates. */
function withoutStaleCoordinates(hotel: PlanHotel, was: PlanHotel | undefined): PlanHotel {
  const isAnother = was && was.name !== hotel.name && was.address !== hotel.address;
  return isAnother && was.coordinates === hotel.coordinates ? { ...hotel, coordinates: '' } : hotel;
}

function itemsWithAddressesKept(before: Places, edited: Places): PlanItem[] {
  if (!before.items.some(({ address }) => address)) return edited.items;
  const placeOf = placeNamer(edited);
  const old = new Map(before.items.map((item) => [item.id, item]));
  const knownAddressOf = addressBook(before);
  const isRewritten = ({ id, address }: PlanItem): boolean => address !== (old.get(id)?.address ?? '');
  const isMoved = (item: PlanItem): boolean => leavesPlace(old.get(item.id), item, knownAddressOf(item));
  const corrections = addressesOf(edited.items.filter(isRewritten), placeOf);

  const corrected = edited.items.map((item) => {
    if (isRewritten(item)) return item;
    if (!item.address) {
      const was = old.get(item.id);
      const isRespelt = was && was.start.zone === item.start.zone && !isMoved(item) && !knownAddressOf(item);
      return isRespelt && knownAddressOf(was) ? { ...item, address: knownAddressOf(was) } : item;
    }
    if (isMoved(item)) return { ...item, address: '' };
    const address = item.address === knownAddressOf(item) && corrections.get(placeOf(item));
    return address ? { ...item, address } : item;
  });

  const orphaned = addressesOf(before.items, placeOf);
  for (const item of edited.items) if (isRewritten(item) && !isMoved(item)) orphaned.delete(placeOf(item));
  for (const item of corrected) if (item.address) orphaned.delete(placeOf(item));
  return corrected.map((item) => {
    const address = orphaned.get(placeOf(item));
    orphaned.delete(placeOf(item));
    return address ? { ...item, address } : item;
  });
}

/**
 * Completes an edit. An address corrected on one item is corrected for its place, an item sent elsewhere leaves
 * its address behind, and a place keeps its address when the item that held it goes.
 */
export function withPlacesKept(before: Places, edited: Plan): Plan {
  const hotels = edited.hotels.map((hotel) =>
    withoutStaleCoordinates(
      hotel,
      before.hotels.find(({ id }) => id === hotel.id),
    ),
  );
  const items = itemsWithAddressesKept(before, edited);
  const isComplete =
    items.every((item, index) => item === edited.items[index]) &&
    hotels.every((hotel, index) => hotel === edited.hotels[index]);
  return isComplete ? edited : { ...edited, hotels, items };
}
