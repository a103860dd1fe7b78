import moment from 'moment-timezone';
import type { ZoneRules } from './zoneRules';

// On Node, whose own rules are as old as its release. The app's bundles get this file's twins, and ask the server.

export function packagedRules(name: string): ZoneRules | undefined {
  const zone = moment.tz.zone(name);
  if (!zone) return undefined;
  return {
    offsets: zone.offsets.map((west) => 0 - west),
    changes: zone.untils.slice(0, -1).map((epochMs) => epochMs / 60_000),
  };
}
