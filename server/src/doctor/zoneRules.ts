import { readFile } from 'node:fs/promises';
import type { Services } from '../platform/services';
import { ZONE_RULES_VERSION } from '../platform/zoneRulesVersion';
import { sound, toFix, toNote, type Diagnosis } from './diagnosis';

const ADVICE =
  'Times are wrong where a country has changed its clocks since. ' +
  'Run "npm update --prefix /opt/crew-travel moment-timezone" and "systemctl restart crew-travel".';

/** A release such as "2026f" names only its year, and every year has had a new one by July. */
export function judgeZoneRules(ours: string, systems: string | undefined, nowMs: number): Diagnosis {
  const year = Number.parseInt(ours, 10);
  if (nowMs >= Date.parse(`${year + 1}-07-01`)) return toFix(`Release ${ours} dates from ${year}.`, ADVICE);
  if (systems && systems > ours)
    return toNote(`Release ${ours}, and this computer knows of ${systems}.`, ADVICE);
  return sound(`Release ${ours}.`);
}

export async function checkZoneRules({ clock }: Services): Promise<Diagnosis> {
  // The system's updates tell of a newer release with no call to anyone.
  const systemRules = await readFile('/usr/share/zoneinfo/tzdata.zi', 'utf8').catch(() => '');
  return judgeZoneRules(ZONE_RULES_VERSION, /^# version (\d{4}[a-z])/.exec(systemRules)?.[1], clock.nowMs());
}
