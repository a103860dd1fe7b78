import { journeyOf, type JourneyPart } from '../journey/journey';
import { dotted } from '../text/dotted';
import { isLost, type Step } from '../journey/steps';
import { troubleInWords } from '../journey/troubleWords';
import { durationInWords } from '../time/durations';
import { clockAt, instantInWords, MINUTE_MS, toInstant } from '../time/time';
import { whereText } from '../trip/placeWords';
import type { ItineraryItem } from '../trip/trip';
import type { PushMessage } from './push';
import type { ReminderLeads } from './reminderLeads';

/** iOS keeps 64 and Android about 50. The rest are set as these go by. */
const MAX_REMINDERS = 48;

export interface ItemReminder extends PushMessage {
  atMs: number;
  item: ItineraryItem;
}

export type RemindedTrip = JourneyPart<ItineraryItem> & { personId: string };

/** How times are written. A phone has its own way. */
type TimeWords = Record<'instant' | 'clock', (instant: string, zone: string) => string>;

function reminderFor(
  step: Step<ItineraryItem>,
  atMs: number,
  accountId: string,
  words: TimeWords,
): ItemReminder {
  const { item, readyMs } = step;
  const { id: itemId, weekendId } = item;
  const facts = [
    words.instant(toInstant(readyMs), item.startZone),
    whereText(item),
    troubleInWords(step, words.clock),
  ];
  return {
    item,
    id: `reminder ${weekendId} ${itemId}`,
    atMs,
    title: `${item.title} in ${durationInWords(readyMs - atMs)}`,
    body: dotted(...facts),
    data: { opens: 'itinerary', weekendId, itemId, personId: accountId, accountId },
  };
}

/** The reminders of a person's own trips that fall after a time, soonest first. Phones and the server share it. */
export function remindersAfter(
  trips: RemindedTrip[],
  leads: ReminderLeads,
  afterMs: number,
  words: TimeWords = { instant: instantInWords, clock: clockAt },
): ItemReminder[] {
  const minutesBefore: Record<string, number | undefined> = leads;
  const accountId = trips[0]?.personId ?? '';
  return journeyOf(trips)
    .steps.flatMap((step) => {
      const minutes = minutesBefore[step.item.type];
      return minutes && !isLost(step) ? [{ step, atMs: step.readyMs - minutes * MINUTE_MS }] : [];
    })
    .filter(({ atMs }) => atMs > afterMs)
    .sort((a, b) => a.atMs - b.atMs)
    .slice(0, MAX_REMINDERS)
    .map(({ step, atMs }) => reminderFor(step, atMs, accountId, words));
}
