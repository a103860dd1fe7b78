import { delayProposals } from '../journey/linkedDelays';
import type { PlanWithStatus } from '../journey/planJourneys';
import { anchorsOf, itemsById } from '../plan/links';
import { durationInWords } from '../time/durations';
import { instantInWords, MINUTE_MS } from '../time/time';
import { listInWords, plural } from '../text/counts';
import { distinct, landingOf, type Finding } from './finding';
import { editsItem } from './fixes';
import type { FixEdit } from './listedFindings';

function newsInWords(delayMinutes: number): string {
  if (delayMinutes === 0) return 'is back on time';
  return `is ${durationInWords(Math.abs(delayMinutes) * MINUTE_MS)} ${delayMinutes > 0 ? 'late' : 'early'}`;
}

/** Offers to move what is linked to a delayed flight: as part of the fix for what the delay breaks, or on its own. */
export function withLinkedDelays({ plan, statusByItem }: PlanWithStatus, troubles: Finding[]): Finding[] {
  const items = itemsById(plan.items);
  return delayProposals(plan, statusByItem).reduce((findings, { flight, waits, moves }): Finding[] => {
    const moved = moves.map(({ now }) => now);
    const movedIds = moved.map(({ id }) => id);
    const edits = waits.map((wait): FixEdit => {
      const chain = moved.filter((item) =>
        [item, ...anchorsOf(item, items)].some(({ id }) => id === wait.itemId),
      );
      const times = chain.map(({ title, start }) => `${title} to ${instantInWords(start.at, start.zone)}`);
      return { action: 'wait', ...wait, words: `Move ${listInWords(times)}` };
    });
    const cause = landingOf(flight);
    const broken = findings.find((finding) => finding.cause === cause);
    if (broken) {
      const rest = (broken.fixes[0] ?? []).filter(
        (edit) => !editsItem(edit) || !movedIds.includes(edit.itemId),
      );
      const mended = {
        ...broken,
        itemIds: distinct([...broken.itemIds, ...movedIds]),
        fixes: [[...edits, ...rest]],
      };
      return findings.map((finding) => (finding === broken ? mended : finding));
    }
    const news = newsInWords(waits[0]?.delayMinutes ?? 0);
    const titles = listInWords(
      moved.map(({ title }) => title),
      3,
    );
    return findings.concat({
      key: ['linkedToDelay', ...moved.flatMap(({ id, start }) => [id, start.at])].join(' '),
      kind: 'linkedToDelay',
      message: `${flight.title} ${news}, and ${titles} ${plural(moved.length, 'has', 'have')} not moved with it.`,
      userIds: distinct(moved.flatMap(({ assigneeIds }) => assigneeIds)).sort(),
      itemIds: [...movedIds, flight.id],
      roomIds: [],
      fixes: [edits],
      at: flight.start.at,
      cause,
    });
  }, troubles);
}
