import { anyOf, type Scanner, type Span } from './scanner';

// There is no end to the words for a hold or a cancellation, but each language has only a few for "not", "will" and
// "has been". So a sentence is known by its grammar, whatever its verb.

export interface Clause {
  words: string;
  /** Less what has been understood. */
  unread: string;
  /** It has a run of small words, or speaks to its reader. A heading, a label or a row does neither. */
  isProse: boolean;
}

export interface Sentence extends Span, Clause {
  clauses: Clause[];
}

/** It ends at a full stop or with its cell, and runs on over a line that was wrapped. */
const SENTENCE =
  /[^\s.!?|](?:[^\s.!?|]| (?! )|\.(?=\S)|(?<![\w)]{3}|\d|\b(?:mrs|sra|sig))\.|(?<=[a-z,])\n(?=[a-z])){0,400}[?!]?/g;
/** German nouns have capitals. */
const PROSE = /\b[A-Za-z']{1,30}(?:(?:(?<= [a-z]{2,9}) [A-Z][a-z]{1,30})?,? (?:I\b|[a-z'])[a-z'-]{0,30}){3}/;
const TO_ITS_READER =
  /^(?:subject: )?(?:(?:please|can|could|shall|we|i) [a-z]|(?:your|ihre?|votre|[st]u|uw|je) .{1,60} (?:is|are|ist|sind|est|esta) )/i;
const BETWEEN_CLAUSES =
  /(?=[,;] [a-z]|(?<=(?:info|fyi))[:-]| (?:but|so|while|because|aber|mais|pero|maar|and (?:will|we|you|the \w+ will)|und (?:wir|sie)) )/i;

export const FORWARDED =
  /^(?:(?:from|von|de|da|van) ?:.{0,80}(?:@|\n(?:sent|gesendet|envoye|enviado|inviato|verzonden) ?:)|.{0,160}\b(?:wrote|schrieb|a ecrit|escribio|ha scritto|schreef|geschreven|escreveu)\b|(?:-{2,3} ?|begin )(?:forwarded|original))/gim;

export const NEGATED = anyOf(
  `not, \\w+n't, cannot, unable, never, nothing, (?<!(?:flight|ticket|booking|seat|order|invoice) )no(?! d[ea] | (?:sur)?name )(?= [a-z]{2,20} [a-z]), nicht, kein\\w*, n'(?:a|est|avons|avez|ont)\\w*, ne(?= ), pas, aucune?, non(?= (?!stop)), niet, geen, nao`,
  'i',
);
/** It tells what has happened, or is going on. */
export const NEWS = anyOf(
  `ha(?:s|ve) (?:now )?(?:been|gone|\\w+ed), (?:we|i)(?:'ve| have| \\w{2,20}[^e]ed), (?:we|i)(?:'re|'m| are| am) (?:\\w+ )?\\w{2,20}ing, being, was, were, (?:is|are) now, wurden?, (?:wir|ich) haben?, haben? (?:wir|ich),
  (?:a|ont) (?:bien )?ete, avons, j'ai, han? (?:sido|quedado), se han?, hemos, (?:e|sono) stat[oaie], abbiamo, (?:we|wij|ik) heb(?:ben)?, heb(?:ben)? (?:we|wij|ik), werd, foi, foram`,
  'i',
);
/** One thing waits for another. */
export const ONCE = anyOf(
  `once(?! (?:issued|ticketed|booked|purchased|per|free|without)), as soon as, only then, sobald, erst da(?:nn|nach), pas daarna, des que, une fois, en cuanto, una vez, appena, zodra, assim que`,
  'i',
);
export const WAITING = anyOf(
  `${ONCE.source}, to be, when, whether, yet, (?<!was |were )still, noch, encore, cuando, todavia, (?<!era )ancora, nog, ainda`,
  'i',
);
export const LATER = anyOf(
  `${WAITING.source}, will, \\w+'ll, w(?:ird|erden), ser(?:a|ont|an|ao), sar(?:a|anno), wordt, (?<!(?:stellt|bucht|tigt|zahlt) )worden`,
  'i',
);
export const NEEDED = anyOf(
  `must, needs?, needed, requir\\w+, subject to, a?wait(?:s|ing) \\w+, mus+(?:en|t)?, benotig\\w+, erforderlich, doit, devez, faut, debes?, falta, dev[ei], manca, moet`,
  'i',
);
/** It says what would happen. */
export const SUPPOSED = anyOf(
  `(?<!only )if, ^should, in (?:the )?(?:case|event), falls, wenn, sollten?, si, en cas, [ei]n caso, se (?:il|la|non), qualora, indien, als (?:u|je), mocht`,
  'i',
);
export const QUALIFIED = anyOf(`but, except, however, aber, mais, sauf, pero, salvo, tranne, maar`, 'i');
export const DEADLINE = anyOf(
  `(?<!(?:days?|weeks?|long) )until, till, within, (?:by|before) (?:\\d+|then|to\\w+|mid\\w+|noon|close|(?:the )?end|\\w+day|[a-z]{3,9} \\d+), for (?:the next |another )?\\d+ (?:hours|days|minutes), (?<!ed )today, tonight, deadline, time limit, limite, \\w*frist, expir\\w+,
  spatestens, bis(?! bald| zu ), innerhalb, binnen, jusqu'\\w+, avant (?:le|ce\\w*|demain|\\w+di), sous \\d+, dans les \\d+, hasta (?:el|las|manana), antes del, plazo, entro, fino al\\w*, uiterlijk, tot (?:\\d+|\\w+dag|morgen), ate, prazo`,
  'i',
);

const NOTHING_TO_DO =
  /\b(?:no (?:further |other )?(?:action|need)|nothing (?:else|more|further)|(?:do not|don't) need|can(?:'t|not) wait).*/i;

export function says({ words }: Pick<Clause, 'words'>, ...patterns: RegExp[]): boolean {
  return patterns.some((pattern) => words.search(pattern) >= 0);
}

export function isFact(sentence: Clause): boolean {
  return !says(
    { words: sentence.words.replace(NOTHING_TO_DO, '') },
    NEGATED,
    LATER,
    DEADLINE,
    NEEDED,
    SUPPOSED,
    QUALIFIED,
    /\?$/,
  );
}

export function sentencesOf(scanner: Scanner): Sentence[] {
  const clauseAt = (start: number, words: string): Clause => {
    const unread = scanner.rest.slice(start, start + words.length).replaceAll('\n', ' ');
    return { words, unread, isProse: PROSE.test(unread) || TO_ITS_READER.test(unread) };
  };
  return scanner
    .find(SENTENCE, ([words]) => words.replaceAll('\n', ' '), scanner.plain)
    .map(({ start, end, value }) => ({
      start,
      end,
      ...clauseAt(start, value),
      clauses: value.split(BETWEEN_CLAUSES).map((words) => clauseAt(start + value.indexOf(words), words)),
    }));
}
