import { deviceOffset } from './deviceZones';
import { packagedRules } from './packagedRules';
import { spanAt, type ZoneRules, type ZoneTable } from './zoneRules';

// The one authority on the clock: the server's packaged rules, which the app is handed as a table.

const MAX_REMEMBERED_ZONES = 2000;
const remembered = new Map<string, ZoneRules | undefined>();
let table: ZoneTable | undefined;

export function followZoneTable(serversTable: ZoneTable | undefined): void {
  table = serversTable;
  remembered.clear();
}

export function zoneNames(): string[] {
  return table?.zones.flatMap(({ names }) => names).sort() ?? [];
}

function rulesOf(zone: string): ZoneRules | undefined {
  const known = remembered.get(zone);
  if (known || remembered.has(zone)) return known;
  const lowered = zone.toLowerCase();
  const rules =
    packagedRules(zone) ??
    table?.zones.find(({ names }) => names.some((name) => name.toLowerCase() === lowered));
  if (remembered.size >= MAX_REMEMBERED_ZONES) remembered.clear();
  remembered.set(zone, rules);
  return rules;
}

export function isKnownZone(zone: string): boolean {
  return (
    /^[A-Za-z][\w+-]*(\/[\w+-]+)+$|^UTC$/.test(zone) &&
    (rulesOf(zone) !== undefined || deviceOffset(0, zone) !== undefined)
  );
}

/**
 * The device is asked only where the server has said nothing: outside the table's years, or for a plan that an earlier
 * version stored, until the next contact. A zone that it lacks too reads as UTC, and is labelled so.
 */
export function offsetMinutes(epochMs: number, zone: string): number {
  const rules = rulesOf(zone);
  const isCovered = !table || (epochMs >= table.fromMs && epochMs < table.untilMs);
  if (rules && isCovered) return rules.offsets[spanAt(rules, epochMs / 60_000)] ?? 0;
  return deviceOffset(epochMs, zone) ?? 0;
}
