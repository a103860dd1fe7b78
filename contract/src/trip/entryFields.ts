import { defaultsOf, fieldsSeenBy, withDefaults } from '../plan/fields';
import { ITEM_FIELDS } from '../plan/itemFields';
import { HOTEL_FIELDS, ROOM_FIELDS } from '../plan/roomFields';
import { WEEKEND_FIELDS } from '../plan/weekendFields';
import type { EntryChange, ToldEntry, Trip } from './trip';

// The fields that reach crew as they are stored. The rest that they may see get another name or shape.

const { start: _start, end: _end, assigneeIds: _people, ...ofItem } = fieldsSeenBy(ITEM_FIELDS, 'crew');
export const ENTRY_FIELDS = ofItem;
/** In the office's answers only. */
export const OFFICE_FIELDS = {
  ...fieldsSeenBy(ITEM_FIELDS, 'office'),
  ...fieldsSeenBy(ITEM_FIELDS, 'owner'),
};
export const ENTRY_DEFAULTS = { ...defaultsOf(ENTRY_FIELDS), ...ITEM_FIELDS.tickets.perPerson.detailsOf([]) };

const {
  name: _name,
  address: _address,
  localAddress: _local,
  phone: _phone,
  zone: _zone,
  ...ofHotel
} = fieldsSeenBy(HOTEL_FIELDS, 'crew');
export const STAY_FIELDS = { ...ofHotel, ...fieldsSeenBy(ROOM_FIELDS, 'crew') };
const STAY_DEFAULTS = defaultsOf(STAY_FIELDS);

function changeWithDefaults({ itemId, before, after }: EntryChange): EntryChange {
  const whole = (entry: ToldEntry | null): ToldEntry | null => entry && withDefaults(entry, ENTRY_DEFAULTS);
  return { itemId, before: whole(before), after: whole(after) };
}

/** A trip that an earlier release stored, with the fields that have been added since. */
export function tripWithDefaults(trip: Trip): Trip {
  return {
    ...withDefaults(trip, { vehicles: [] }),
    weekend: withDefaults(trip.weekend, defaultsOf(WEEKEND_FIELDS)),
    items: trip.items.map((item) => withDefaults(item, ENTRY_DEFAULTS)),
    stays: trip.stays.map((stay) => withDefaults(stay, STAY_DEFAULTS)),
    changeLog: trip.changeLog.map((step) => ({ ...step, changes: step.changes.map(changeWithDefaults) })),
  };
}
