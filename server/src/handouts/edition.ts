import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { writeDate } from '@crew-travel/contract/time/dateWords';
import { clockAt, dateAt, offsetLabel } from '@crew-travel/contract/time/time';
import { dotted } from '@crew-travel/contract/text/dotted';

/** What every handout carries, so that two of them can be told apart. */
export interface Edition {
  teamName: string;
  weekend: Weekend;
  /** The number of the last change in History. */
  version: number;
  madeAt: string;
}

export function stampInWords({ version, madeAt, weekend: { timezone } }: Edition): string {
  const day = writeDate(dateAt(madeAt, timezone), { year: true });
  return `Plan version ${version} · ${day} ${clockAt(madeAt, timezone)} (${offsetLabel(madeAt, timezone)})`;
}

export function weekendInWords({ weekend: { venue, startDate, endDate } }: Edition): string {
  const last = writeDate(endDate, { weekday: true, year: true });
  return dotted(
    venue,
    startDate === endDate ? last : `${writeDate(startDate, { weekday: true })} to ${last}`,
  );
}

export function dutyInWords({ weekend: { dutyPhone } }: Edition): string {
  return dutyPhone && `Travel office ${dutyPhone}`;
}
