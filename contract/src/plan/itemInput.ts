import { z } from 'zod';
import { freeText, zoneSchema } from '../common/schemas';
import { FieldError } from '../common/fieldError';
import { momentAt, readMoment, type MomentZone } from './moments';
import { itemFieldsSchema, type ItemFields, type Moment } from './plan';
import { ITEM_DEFAULTS } from './planRecords';

const typedTimeSchema = freeText(40).min(1, 'Enter a date and time.');

/** An item as the API and the editor take it; `PATCH /weekends/:id/itinerary/:itemId` sends any part. */
export const itemEditSchema = itemFieldsSchema
  .omit({ start: true, end: true, delayMinutes: true, notKept: true })
  .extend({
    startAt: typedTimeSchema,
    endAt: typedTimeSchema.nullable(),
    /** Overrides the airport's or the weekend's zone; null takes the override away. */
    startZone: zoneSchema.nullable(),
    endZone: zoneSchema.nullable(),
    version: z.int({ error: 'Send the version as it was read.' }),
  })
  .partial();
export type ItemEdit = z.infer<typeof itemEditSchema>;

/** `POST /weekends/:id/itinerary` */
export const newItemSchema = itemEditSchema.extend({
  type: itemFieldsSchema.shape.type,
  title: itemFieldsSchema.shape.title,
  startAt: typedTimeSchema,
});
export type NewItem = z.infer<typeof newItemSchema>;

export interface ZoneLookup {
  weekendZone: string;
  airportZone: (code: string) => string | undefined;
}

interface TypedEnd {
  edge: 'start' | 'end';
  typed: string | undefined;
  zone: string | null | undefined;
  airport: string | null;
  airportChanged: boolean;
  old: Moment | null | undefined;
}

function zoneOf({ edge, zone, airport, airportChanged, old }: TypedEnd, lookup: ZoneLookup): MomentZone {
  // A record read and sent back whole names its zone without meaning to override it.
  if (old && !airportChanged && (zone === undefined || zone === old.zone)) return old;
  if (zone) return { zone, zoneSource: 'chosen' };
  if (!airport) return { zone: lookup.weekendZone, zoneSource: 'weekend' };
  const airportZone = lookup.airportZone(airport);
  if (airportZone) return { zone: airportZone, zoneSource: 'airport' };
  const message = `${airport} is not a known airport. Check the code, or choose the time zone yourself.`;
  throw new FieldError(edge === 'start' ? 'from' : 'to', message);
}

function momentOf(end: TypedEnd, lookup: ZoneLookup): Moment | null {
  const wallOrInstant = end.typed ?? end.old?.wall;
  if (!wallOrInstant) return null;
  const where = zoneOf(end, lookup);
  // An untouched time stays the instant that it was, even in the hour that happens twice.
  if (wallOrInstant === end.old?.wall && where.zone === end.old.zone) return momentAt(end.old.at, where);
  return readMoment(wallOrInstant, where, `${end.edge}At`);
}

/** The item after an edit, or a new one. A new zone or airport keeps the clock reading. Throws `FieldError`. */
export function itemAfterEdit(old: ItemFields | undefined, edit: ItemEdit, lookup: ZoneLookup): ItemFields {
  const { startAt, endAt, startZone, endZone, version: _version, ...details } = edit;
  const given = Object.fromEntries(Object.entries(details).filter(([, value]) => value !== undefined));
  const merged = { type: 'other' as const, title: '', ...ITEM_DEFAULTS, ...old, ...given };
  const resolve = (edge: 'start' | 'end', typed: string | undefined, zone: string | null | undefined) => {
    const side = edge === 'start' ? 'from' : 'to';
    const airportChanged = merged[side] !== old?.[side];
    return momentOf({ edge, typed, zone, airport: merged[side], airportChanged, old: old?.[edge] }, lookup);
  };

  const start = resolve('start', startAt, startZone);
  if (!start) throw new FieldError('startAt', 'Enter a date and time.');
  // A transfer abroad ends where it starts unless something says otherwise.
  const endsWhereItStarts =
    !old?.end && merged.type !== 'flight' && !merged.to && start.zoneSource !== 'weekend';
  const end =
    endAt === null ? null : resolve('end', endAt, endZone ?? (endsWhereItStarts ? start.zone : endZone));
  return { ...merged, start, end };
}
