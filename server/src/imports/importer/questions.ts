import type { ImportQuestion } from '@crew-travel/contract/imports/sheets';
import { habitKey, type Habits } from './habits';

export const MAX_OPEN_QUESTIONS = 200;
const MAX_QUOTED = 80;

export interface Place {
  row: number | null;
  cell: string | null;
  value: string;
  /** The cell's text, where `value` is only a part of it. It is all of this that is typed again. */
  whole?: string;
}

export interface Asking {
  key: string;
  topic?: string;
  place?: Place;
  message: string;
  /** Each is a value and its label. */
  choices?: (readonly [string, string])[];
  remedy?: ImportQuestion['remedy'];
  fields?: ImportQuestion['fields'];
  source?: ImportQuestion['source'];
  /** The name that a `person` question is about. */
  name?: string;
  accepts?: (answer: string) => boolean;
  /** The answer that stands until another is given. Only for one that changes nothing. */
  safely?: string;
  /** Keeps the answer under this name, for the team's later imports. */
  rememberAs?: string;
}

export function quoted(text: string): string {
  return `“${text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text}”`;
}

/** Gathers what a sheet leaves unclear, and hands back the answers that the office has already given. */
export class Questions {
  readonly notices = new Set<string>();
  /** What to keep for the team if this import is applied. */
  readonly newHabits: Habits = new Map();
  openCount = 0;
  private readonly byKey = new Map<string, ImportQuestion>();
  private readonly answers: Map<string, string>;
  private readonly habits: Habits;

  constructor(answers: Record<string, string> = {}, habits: Habits = new Map()) {
    this.answers = new Map(Object.entries(answers));
    this.habits = habits;
  }

  /** The answer as it was sent, right or wrong. */
  given(key: string): string | undefined {
    return this.answers.get(key);
  }

  recall(name: string): string | undefined {
    return this.habits.get(habitKey(name));
  }

  remember(name: string, value: string): void {
    if (this.recall(name) !== value) this.newHabits.set(habitKey(name), value);
  }

  /** Reading on would only bury the first questions. */
  get tooMany(): boolean {
    return this.openCount >= MAX_OPEN_QUESTIONS;
  }

  /** Null while the question is open. */
  ask({
    key,
    topic = key,
    place,
    message,
    choices = [],
    remedy = null,
    fields,
    source,
    name,
    accepts,
    safely,
    rememberAs,
  }: Asking): string | null {
    const asked = this.byKey.get(key);
    if (asked) {
      asked.rowCount++;
      return asked.answer;
    }
    const ifValid = (reply: string | undefined): string | undefined =>
      reply !== undefined && (choices.some(([value]) => value === reply) || accepts?.(reply))
        ? reply
        : undefined;
    const given = ifValid(this.answers.get(key));
    const recalled = rememberAs ? ifValid(this.recall(rememberAs)) : undefined;
    const answer = given ?? recalled ?? safely ?? null;
    if (rememberAs && given !== undefined) this.remember(rememberAs, given);
    if (answer === null && this.tooMany) return null;
    if (answer === null) this.openCount++;
    const { row = null, cell = null, value = '', whole = value } = place ?? {};
    const offered = choices.map(([choice, label]) => ({ value: choice, label }));
    this.byKey.set(key, {
      key,
      topic,
      row,
      cell,
      value: whole,
      message,
      choices: offered,
      remedy,
      name,
      ...(fields && { fields }),
      ...(source && { source }),
      answer,
      isRemembered: given === undefined && recalled !== undefined,
      rowCount: 1,
    });
    return answer;
  }

  /** For a cell that cannot be read: it is typed again, or its row is left out. */
  askToMend(place: Place, message: string): null {
    this.ask({
      key: `mend ${place.row} ${place.cell}`,
      place,
      message,
      remedy: place.cell ? 'text' : 'columns',
    });
    return null;
  }

  list(): ImportQuestion[] {
    return [...this.byKey.values()].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  }
}
