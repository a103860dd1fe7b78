import { packagedRules } from '@crew-travel/contract/time/packagedRules';
import { isKnownZone, MINUTE_MS } from '@crew-travel/contract/time/time';
import { spanAt, type ZoneTable } from '@crew-travel/contract/time/zoneRules';
import moment from 'moment-timezone';
import { z } from 'zod';
import { ZONE_RULES_VERSION } from '../platform/zoneRulesVersion';

const YEARS_BACK = 10;
const YEARS_AHEAD = 15;

export const zoneTableSchema: z.ZodType<ZoneTable, ZoneTable> = z.object({
  version: z.string(),
  fromMs: z.number(),
  untilMs: z.number(),
  zones: z.array(
    z.object({ names: z.array(z.string()), offsets: z.array(z.number()), changes: z.array(z.number()) }),
  ),
});

function buildTable(): ZoneTable {
  const year = parseInt(ZONE_RULES_VERSION);
  const [fromMs, untilMs] = [Date.UTC(year - YEARS_BACK, 0), Date.UTC(year + YEARS_AHEAD, 0)];
  const alike = new Map<string, ZoneTable['zones'][number]>();
  for (const name of moment.tz.names().filter(isKnownZone)) {
    const all = packagedRules(name)!;
    const [first, last] = [spanAt(all, fromMs / MINUTE_MS), spanAt(all, untilMs / MINUTE_MS)];
    const rules = { offsets: all.offsets.slice(first, last + 1), changes: all.changes.slice(first, last) };
    const key = JSON.stringify(rules);
    alike.set(key, { ...rules, names: [...(alike.get(key)?.names ?? []), name] });
  }
  return { version: ZONE_RULES_VERSION, fromMs, untilMs, zones: [...alike.values()] };
}

let table: ZoneTable | undefined;

export function zoneTable(): ZoneTable {
  return (table ??= buildTable());
}
