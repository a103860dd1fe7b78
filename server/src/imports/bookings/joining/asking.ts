import type { ImportField } from '@crew-travel/contract/imports/sheets';
import { dateInWords, daysBetween } from '@crew-travel/contract/time/time';
import { previewRow } from '../../importer/preview';
import { distinct, type Doubt, type Status } from '../reading/reading';
import { placeOf, sourceOf, type Entry, type Joining, type OtherWeekend } from './drop';

/** A flight or a stay in an entry. */
export interface Part {
  entry: Entry;
  key: string;
  title: string;
  date: string | null;
  source: string;
}

const ALWAYS_OURS_DAYS = 2;
const NEAR_DAYS = 14;
export const LEAVE_OUT = ['skip', 'Leave it out'] as const;

export function leaveOut({ rows }: Joining, { entry, title, date, source }: Part, detail: string): null {
  const when = date ? dateInWords(date) : '';
  rows.push(previewRow('skipped', { title, when, detail, sources: [sourceOf(entry, source)] }));
  return null;
}

export function askAbout(
  { questions }: Joining,
  { entry, key, source }: Part,
  topic: string,
  asking: Omit<Parameters<Joining['questions']['ask']>[0], 'key'>,
): string | null {
  const where = { place: placeOf(entry), source: sourceOf(entry, source) };
  return questions.ask({ key: `${topic} ${key}`, topic, ...where, ...asking });
}

/** Whether it is this weekend's. What is nearer to another is left for that one. */
export function belongsHere(joining: Joining, part: Part, dates: string[]): boolean {
  const { weekend } = joining.plan;
  const [first = '', last = first] = dates;
  const daysFrom = ({ startDate, endDate }: OtherWeekend): number =>
    Math.max(0, daysBetween(last, startDate), daysBetween(endDate, first));
  const [nearest = weekend] = [weekend, ...joining.otherWeekends].sort((a, b) => daysFrom(a) - daysFrom(b));
  const other = nearest !== weekend && daysFrom(nearest) <= NEAR_DAYS ? nearest : undefined;
  if (daysFrom(weekend) <= (other ? ALWAYS_OURS_DAYS : NEAR_DAYS)) return true;

  const when = `${part.title} is on ${dateInWords(first)} ${first.slice(0, 4)}`;
  const answer = askAbout(
    joining,
    { ...part, key: `${part.title} ${first}` },
    `weekend ${other?.id ?? 'none'}`,
    {
      message: other
        ? `${when}, nearer to ${other.name}.`
        : `${when}, far from ${weekend.name}. Is it for this weekend?`,
      choices: [
        other ? ['skip', `Leave it for ${other.name}`] : LEAVE_OUT,
        ['here', 'Add it to this weekend'],
      ],
      safely: other && 'skip',
    },
  );
  if (answer === 'skip') leaveOut(joining, part, other ? `For ${other.name}` : 'Not for this weekend');
  if (answer === 'skip' && other) joining.leftFor.push(other);
  return answer === 'here';
}

/** Asks with a form that holds what was found. `read` gives the result, or what is wrong with the values. */
export function askToComplete<Result extends object>(
  joining: Joining,
  part: Part,
  doubts: string[],
  fields: ImportField[],
  read: (values: URLSearchParams) => Result | string,
): Result | null {
  const typed = joining.questions.given(`complete ${part.key}`);
  const values = typed && typed !== 'skip' ? new URLSearchParams(typed) : null;
  const result = values && read(values);
  const answer = askAbout(joining, part, 'complete', {
    topic: `complete ${JSON.stringify(fields)}`,
    message: `${part.title}: ${typeof result === 'string' ? result : doubts.join(' ')}`,
    choices: [LEAVE_OUT],
    remedy: 'fields',
    fields: fields.map((field) => ({ ...field, value: values?.get(field.name) ?? field.value })),
    accepts: () => typeof result === 'object',
  });
  if (answer === 'skip') return leaveOut(joining, part, 'You left it out');
  return typeof result === 'object' ? result : null;
}

export function settledStatus(joining: Joining, part: Part, status: Status, doubts: Doubt[]): Status | null {
  const doubt = doubts.find(({ field }) => field === 'status');
  if (!doubt && status !== 'unknown') return status;
  return askAbout(joining, part, 'status', {
    message: `${doubt?.message ?? ''} Is ${part.title} confirmed?`.trim(),
    choices: [
      ['confirmed', 'Confirmed'],
      ['cancelled', 'Cancelled'],
      ['requested', 'Not yet'],
    ],
  }) as Status | null;
}

/** The people whom a name, or the lack of one, stands for. Null while that is a question. */
export function ownersOf(joining: Joining, entry: Entry, name: string | null): string[] | null {
  const { peopleIn, questions, team } = joining;
  const named = name === null ? undefined : peopleIn(placeOf(entry, name));
  // A ticket is one person's, even if its name reads as a group's.
  if (named !== undefined && (named?.length ?? 0) <= 1) return named;
  const answer = questions.ask({
    key: `whose ${entry.number} ${name ?? ''}`.trim(),
    place: placeOf(entry),
    message: `Whose booking is this? ${name ? `“${name}” is not one person.` : 'It names no traveller.'}`,
    choices: [['nobody', 'Leave it out']],
    remedy: 'person',
    accepts: (userId) => team.some(({ id, state }) => id === userId && state !== 'deactivated'),
  });
  return answer === null ? null : answer === 'nobody' ? [] : [answer];
}

/** What the office says of the doubts about a whole booking. Null while it is left out. */
export function settledEntry({ questions, rows }: Joining, entry: Entry): { reference?: string } | null {
  const doubts = [...entry.doubts, ...entry.segments.flatMap((segment) => segment.doubts)];
  const ofWhole = doubts.filter(
    (doubt) =>
      doubt.kind === 'unclear' &&
      doubt.field !== 'reference' &&
      (entry.doubts.includes(doubt) || ['travellers', 'seat', 'flights'].includes(doubt.field)),
  );
  const place = placeOf(entry);
  const verdict =
    ofWhole.length > 0 &&
    questions.ask({
      key: `partly ${entry.number}`,
      place,
      message: distinct(ofWhole.map(({ message }) => message)).join(' '),
      choices: [['read', 'Add it as it was read'], LEAVE_OUT],
    });
  if (verdict === 'skip') {
    rows.push(previewRow('skipped', { title: entry.origin, detail: 'You left it out' }));
    return null;
  }
  const doubt = doubts.find(({ field }) => field === 'reference');
  if (!doubt) return {};
  const reference = questions.ask({
    key: `reference ${entry.number}`,
    place,
    message: `${doubt.message} Which is the airline’s?`,
    choices: [...doubt.choices.map((code) => [code, code] as const), ['none', 'None of these']],
  });
  return { reference: reference === 'none' ? '' : (reference ?? '') };
}
