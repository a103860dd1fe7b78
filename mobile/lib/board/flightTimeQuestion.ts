import { sameValue } from '@crew-travel/contract/common/sameValue';
import { unlikelyFlightTime } from '@crew-travel/contract/flights/distance';
import type { ItemFields } from '@crew-travel/contract/plan/plan';
import type { Airport } from '@crew-travel/contract/plan/weekends';
import { askToConfirm } from '@/lib/feedback/confirm';

const timingOf = ({ from, to, start, end }: ItemFields): unknown[] => [from, to, start.at, end?.at];

/** Asks about a time that cannot fit the distance, unless it was saved that way before. */
export async function isFlightTimeMeant(
  item: ItemFields,
  saved: ItemFields | null | undefined,
  [from, to]: (Airport | undefined)[],
): Promise<boolean> {
  const { type, start, end } = item;
  if (type !== 'flight' || !end || !from || !to || (saved && sameValue(timingOf(saved), timingOf(item))))
    return true;
  const doubt = unlikelyFlightTime(from, to, Date.parse(end.at) - Date.parse(start.at));
  if (!doubt) return true;
  return askToConfirm({
    title: 'Are these times right?',
    message: `${doubt.message} ${doubt.daysOut ? 'Check the day of the landing.' : 'Each time is on its own airport’s clock.'}`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Go back',
  });
}
