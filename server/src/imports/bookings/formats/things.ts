// Linked data, from JSON-LD or microdata alike.

export type Thing = Record<string, unknown>;

const MAX_DEPTH = 8;

const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;

/** JSON-LD has a thing's properties on it; microdata has them in lists under `properties`. */
const propertiesOf = (thing: Thing): Thing => (isThing(thing.properties) ? thing.properties : thing);

export function valuesOf(thing: unknown, property: string): unknown[] {
  const own = isThing(thing) ? propertiesOf(thing) : {};
  return [own[property] ?? own[`http://schema.org/${property}`] ?? []].flat();
}

export function textAt(thing: unknown, ...path: string[]): string | null {
  const found = path.reduce((inner, property) => valuesOf(inner, property)[0], thing);
  const value = isThing(found) ? found['@value'] : found;
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
        .slice(0, 200)
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim() || null
    : null;
}

export function isOfType(thing: Thing, type: string): boolean {
  return [thing['@type'] ?? thing.type]
    .flat()
    .some((name) => typeof name === 'string' && name.endsWith(type));
}

function nested(value: unknown, depth = 0): Thing[] {
  if (!isThing(value) || depth > MAX_DEPTH) return [];
  return [value, ...Object.values(value).flatMap((inner) => nested(inner, depth + 1))];
}

/** Everything in the data. A reference gets the properties of what it names, and a package's parts get its own. */
export function thingsIn(data: unknown[]): Thing[] {
  const things = nested(data);
  const isReference = (thing: Thing): boolean => Object.keys(thing).every((key) => key.startsWith('@'));
  const described = things.filter((thing) => !isReference(thing));
  const byId = new Map(described.map((thing) => [thing['@id'], thing]));
  for (const thing of things)
    if (thing['@id'] && isReference(thing)) thing.properties = byId.get(thing['@id']);
  for (const thing of described)
    for (const part of valuesOf(thing, 'subReservation').filter(isThing))
      for (const shared of ['underName', 'reservationNumber', 'reservationId', 'reservationStatus'])
        propertiesOf(part)[shared] ??= propertiesOf(thing)[shared];
  return described;
}
