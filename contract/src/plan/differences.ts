import { sameValue } from '../common/sameValue';
import { dateInWords } from '../time/time';
import { eachInWords, labelOf, type Worded, type Wording, type Words } from './fields';

// Every account of a change is made of these: the history, a conflict, the preview, a push and the crew's notice.

export interface Difference extends Words {
  label: string;
}

export type NameOf = Wording['nameOf'];

/** As the server and the office write dates and times. */
export function plainWording(nameOf: NameOf): Wording {
  return { nameOf, date: dateInWords, clock: String };
}

const asStored = eachInWords<unknown>(String);

/** Undefined where nothing differs. `type` is the item's, for a label that depends on it. */
export function differenceIn(
  field: Worded,
  [was = null, now = null]: unknown[],
  wording: Wording,
  type?: unknown,
): Difference | undefined {
  if (sameValue(was, now)) return undefined;
  const words = (field.words ?? asStored)(was, now, wording);
  return words.was === words.now ? undefined : { label: labelOf(field, type), ...words };
}

/** "Terminal now 5, was 3" */
export function differenceInWords({ label, now, was, when }: Difference): string {
  return `${label} ${now ? `now ${now}` : 'removed'}${was && `, was ${was}`}${when ? ` (${when})` : ''}`;
}

/** The same within a sentence: "terminal now 5, was 3". */
export function differenceAsClause(difference: Difference): string {
  return differenceInWords({ ...difference, label: difference.label.toLowerCase() });
}
