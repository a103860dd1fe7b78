import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import { groupedBy, listInWords } from '@crew-travel/contract/checks/finding';
import { breaksJourney, isAboutPapers, needsRebooking } from '@crew-travel/contract/checks/findingKinds';
import { counted, plural } from '@crew-travel/contract/text/counts';
import { DAY_MS, HOUR_MS } from '@crew-travel/contract/time/time';
import { listPlanHolders } from '../checks/planHolders';
import type { LineSource, OpenWeekend } from './season';
import type { StoredFinding } from './storedChecks';

const URGENT_MS = 7 * DAY_MS;
/** A plan further off is still being made, so its lesser findings show only on its row. */
const NEAR_MS = 14 * DAY_MS;
const CHANGE_MS = { urgent: 12 * HOUR_MS, soon: 3 * DAY_MS };
/** So that one bad import does not bury the rest of the season. */
const MOST_OF_ONE_WEEKEND = 4;

/** A fault across two weekends is in both their checks. It is told where its fix is. */
export function toldOnce(weekends: OpenWeekend[]): Set<StoredFinding> {
  const all = weekends.flatMap(({ findings }) => findings);
  return new Set(
    groupedBy(all, ({ cause, id }) => cause ?? id).map(
      (copies) => copies.find(({ isOwn }) => isOwn) ?? copies[0],
    ),
  );
}

/** A line for each broken journey, and one for all else that a near weekend's check has found. */
export const planProblems: LineSource = ({ clock }, { weekends }) => {
  const told = toldOnce(weekends);
  return weekends.flatMap(({ weekend: { id: weekendId }, findings: all }) => {
    const base = `/office/weekends/${weekendId}`;
    const findings = all.filter((one) => told.has(one) && !isAboutPapers(one));
    const broken = findings
      .filter(breaksJourney)
      .sort((a, b) => Number(needsRebooking(b)) - Number(needsRebooking(a)))
      .slice(0, MOST_OF_ONE_WEEKEND);
    const lines = broken.map(({ kind, message, at, itemId, isOwn }): AttentionLine => {
      const urgency = at <= clock.instant(URGENT_MS) ? 'now' : 'later';
      const fix =
        isOwn && needsRebooking({ kind })
          ? { action: 'Rebook', path: `${base}/flights/${encodeURIComponent(itemId ?? '')}/rebook` }
          : { action: 'Fix', path: `${base}/check` };
      return { kind, weekendId, message, at, urgency, ...fix };
    });
    const [first, ...more] = findings.filter((one) => !broken.includes(one));
    if (!first || first.at > clock.instant(NEAR_MS)) return lines;
    const message = first.message + (more.length > 0 ? ` And ${counted(more.length, 'more problem')}.` : '');
    const { kind, at } = first;
    return [
      ...lines,
      { kind, weekendId, message, at, urgency: 'later', action: 'Check', path: `${base}/check` },
    ];
  });
};

/** One line for each passport or visa, at the first trip that it does not cover. */
export const lapsingPapers: LineSource = ({ clock }, { weekends }) => {
  const lapses = weekends.flatMap(({ weekend, findings }) =>
    findings.filter(isAboutPapers).map((finding) => ({ ...finding, weekend })),
  );
  const paperOf = ({ kind, userIds, weekend }: (typeof lapses)[number]): string =>
    `${userIds} ${kind === 'visaExpires' ? weekend.country : kind}`;
  return groupedBy(lapses, paperOf).map(([{ kind, weekend, message, at, userIds }, ...later]) => ({
    kind,
    weekendId: weekend.id,
    message:
      message +
      (later.length > 0 ? ` It falls short for ${counted(later.length, 'later weekend')} too.` : ''),
    at,
    urgency: at <= clock.instant(URGENT_MS) ? 'now' : 'soon',
    action: 'Ask for it',
    path: `/office/papers?askOf=${userIds}&type=${kind === 'visaExpires' ? 'visa' : 'passport'}`,
  }));
};

export const unconfirmedChanges: LineSource = async (services, { weekends, now }) => {
  const horizon = services.clock.instant(CHANGE_MS.soon);
  const lines: AttentionLine[] = [];
  for (const { weekend } of weekends.filter(({ firstAt }) => firstAt <= horizon)) {
    const behind = (await listPlanHolders(services, weekend)).flatMap(({ displayName, soonest }) =>
      soonest && soonest.at >= now && soonest.at <= horizon ? { displayName, ...soonest } : [],
    );
    const [first] = behind;
    if (!first) continue;
    const who = listInWords(behind.map(({ displayName }) => displayName));
    lines.push({
      kind: 'unconfirmedChange',
      weekendId: weekend.id,
      message: `${who} ${plural(behind.length, 'has', 'have')} not confirmed a change. The soonest is “${first.words}”.`,
      at: first.at,
      urgency: first.at <= services.clock.instant(CHANGE_MS.urgent) ? 'now' : 'soon',
      action: 'Remind',
      path: `/office/weekends/${weekend.id}/receipts`,
    });
  }
  return lines;
};
