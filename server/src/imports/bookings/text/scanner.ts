import { foldText } from '@crew-travel/contract/text/matching';

export interface Span {
  start: number;
  end: number;
}

export interface Found<Value> extends Span {
  value: Value;
}

/** Stands in for each letter that has been understood. */
export const TAKEN = '¤';
const STEPS_A_LINE = 2;
/** How far to look along a line, since flattened mail can be one long line. */
const MAX_REACH = 160;

/** Without accents, in the same case and at the same length, so that positions hold for both. */
export function plainLetters(text: string): string {
  return text.replace(/[^\n -~]/g, (letter) => {
    if (/[\u2010-\u2015\u2212]/.test(letter)) return '-';
    if (/[›»▸►▶→⇒➔➜➝➞➡⟶]/.test(letter)) return '>';
    if (/[’‘]/.test(letter)) return "'";
    const base = /\p{L}/u.test(letter) ? foldText(letter).charAt(0) : '';
    if (!/[a-z]/.test(base)) return letter;
    return letter === letter.toLowerCase() ? base : base.toUpperCase();
  });
}

/** The index of the first span that starts at or after `at`. */
export function indexFrom(spans: Span[], at: number): number {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((spans[middle]?.start ?? at) < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function within<Item extends Span>(spans: Item[], start: number, end: number): Item[] {
  return spans.slice(indexFrom(spans, start), indexFrom(spans, end));
}

export function countWithin(spans: Span[], start: number, end: number): number {
  return Math.max(0, indexFrom(spans, end) - indexFrom(spans, start));
}

export function lastBefore<Item extends Span>(spans: Item[], at: number): Item | undefined {
  return spans[indexFrom(spans, at) - 1];
}

export function firstFrom<Item extends Span>(spans: Item[], at: number): Item | undefined {
  return spans[indexFrom(spans, at)];
}

export function inOrder<Item extends Span>(...lists: Item[][]): Item[] {
  return lists.flat().sort((a, b) => a.start - b.start);
}

export function covering(...parts: (Span | undefined)[]): Span {
  const spans = parts.filter((part) => part !== undefined);
  return {
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
  };
}

/** Whole words in any case, from patterns that are parted by commas. */
export function anyOf(patterns: string, flags = 'gi'): RegExp {
  return new RegExp(`\\b(?:${patterns.trim().split(/,\s+/).join('|')})(?![a-z])`, flags);
}

/** Goes over a text once for each kind of thing. What one pass takes, no later pass sees. */
export class Scanner {
  readonly plain: string;
  /** `plain`, less what has been taken. */
  rest: string;
  private readonly steps: Uint32Array;
  private readonly lines: Uint32Array;

  constructor(readonly text: string) {
    this.rest = this.plain = plainLetters(text);
    this.steps = new Uint32Array(text.length + 1);
    this.lines = new Uint32Array(text.length + 1);
    let [from, step, line] = [0, 0, 0];
    for (const { 0: piece, index } of this.plain.matchAll(/\w\S*|\n|$/g)) {
      const until = piece ? index : index + 1;
      this.steps.fill(step, from, until);
      this.lines.fill(line, from, until);
      from = index;
      step += piece === '\n' ? STEPS_A_LINE : 1;
      line += Number(piece === '\n');
    }
  }

  /** `read` declines a match by returning nothing. */
  find<Value>(
    pattern: RegExp,
    read: (match: RegExpExecArray, span: Span) => Value | null | undefined,
    text = this.rest,
  ): Found<Value>[] {
    const found: Found<Value>[] = [];
    pattern.lastIndex = 0;
    for (let match; (match = pattern.exec(text));) {
      const span = { start: match.index, end: match.index + match[0].length };
      const value = read(match, span);
      if (value !== null && value !== undefined) found.push({ ...span, value });
      pattern.lastIndex = value === null || value === undefined ? match.index + 1 : span.end;
    }
    return found;
  }

  take<Value>(
    pattern: RegExp,
    read: (match: RegExpExecArray, span: Span) => Value | null | undefined,
  ): Found<Value>[] {
    return this.remove(this.find(pattern, read));
  }

  /** The spans are in order. */
  remove<Item extends Span>(spans: Item[]): Item[] {
    let [rest, at] = ['', 0];
    for (const { start, end } of spans) {
      if (end <= at) continue;
      rest += this.rest.slice(at, start) + TAKEN.repeat(end - Math.max(at, start));
      at = end;
    }
    this.rest = rest + this.rest.slice(at);
    return spans;
  }

  /** How far apart two things read: a step for each word, and two for a new line. Zero if they overlap. */
  distance(a: Span, b: Span): number {
    const [end, start] = [Math.min(a.end, b.end), Math.max(a.start, b.start)];
    return start < end ? 0 : (this.steps[start] ?? 0) - (this.steps[end - 1] ?? 0);
  }

  /** The others are in order. */
  isNearAny(span: Span, others: Span[], steps: number): boolean {
    return [lastBefore(others, span.start), firstFrom(others, span.start)].some(
      (other) => other && this.distance(other, span) <= steps,
    );
  }

  lineOf({ start }: Span): number {
    return this.lines[start] ?? 0;
  }

  /** What leads up to it on its line. */
  before({ start }: Span, reach = MAX_REACH, text = this.plain): string {
    const words = text.slice(Math.max(0, start - reach), start);
    return words.slice(words.lastIndexOf('\n') + 1);
  }

  /** What follows it on its line. */
  after({ end }: Span, reach = MAX_REACH, text = this.plain): string {
    return text.slice(end, end + reach).split('\n', 1)[0] ?? '';
  }

  sentenceAround(span: Span): Span {
    // A sentence runs on over a line that ends in a small letter, as wrapped small print does.
    const lead =
      this.plain
        .slice(Math.max(0, span.start - 120), span.start + 1)
        .split(/[a-z]{3}[.!?]\s|\n\n|\n(?=[A-Z\d])|(?<![a-z,])\n/)
        .at(-1) ?? '';
    return {
      start: span.start + 1 - lead.length,
      end: span.end + (this.after(span, 80).split(/[.!?](?: |$)/)[0]?.length ?? 0),
    };
  }

  /** The words of its sentence. */
  wordsAround(span: Span): string {
    const { start, end } = this.sentenceAround(span);
    return this.plain.slice(start, end);
  }

  written({ start, end }: Span): string {
    return this.text.slice(start, end);
  }

  /** Its whole lines, to show beside what was read. */
  excerpt(span: Span): string {
    return this.text
      .slice(span.start - this.before(span, 80).length, span.end + this.after(span, 80).length)
      .trim();
  }
}
