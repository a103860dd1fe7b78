import { isCommonAirline } from './airlines';
import { TICKET_NUMBER } from './purchase';
import { anyOf, plainLetters, type Scanner, type Span } from './scanner';
import { CHANGE, OWN_BOOKING } from './subjects';
import { CANCELLED, CONDITION, FLIGHT_WORD } from './vocabulary';

// An itinerary may also hold a hotel, a car or a train, each with times, places, names and a reference of its own.

const EXTRA = anyOf(
  `hotels?, accommodation, lodging, cars?, vehicle, van, (?:mini)?bus, coach(?= (?:to|from|transfer)), (?:ground|airport|private) trans\\w+, taxi, chauffeur, parking, rail, train, eurostar, ferry,
  unterkunft, mietwagen, bahn, zug, parken, hebergement, voiture, alojamiento, coche, tren, albergo, noleggio, treno, huurauto, autohuur, trein, hospedagem, carro, comboio`,
  'i',
);
const OF_FLYING = anyOf(FLIGHT_WORD, 'i');
const A_SEAT = /\b\d\d?[A-K]\b/;
const FARE_NOT_TAKEN =
  /^(?=.{0,120}\b(?:declined|offered|refused)\b).{0,40}\b(?:low|cheap)(?:er|est) (?:logical |available )?fare\b.*/gim;
const MOST_WORDS_BEFORE = 4;

function isOfFlights(paragraph: string): boolean {
  const codes = [...paragraph.matchAll(/\b([A-Z\d]{2,3}?) ?\d{2,4}\b/g)];
  return (
    codes.some(([, airline = '']) => isCommonAirline(airline)) ||
    [OF_FLYING, A_SEAT, TICKET_NUMBER, CHANGE, OWN_BOOKING].some((words) => words.test(paragraph)) ||
    (paragraph.search(CANCELLED) >= 0 && !CONDITION.test(paragraph))
  );
}

function headsAnExtra(line: string): boolean {
  const at = line.search(EXTRA);
  const isSentence = /[a-z][.!?]$|(?: [a-z]{1,20}){4}/.test(line);
  return at >= 0 && !isSentence && (line.slice(0, at).match(/[a-z]+/gi)?.length ?? 0) <= MOST_WORDS_BEFORE;
}

/** Less each paragraph that is headed as such an extra, and says nothing of the flights. */
export function withoutExtras(text: string): string {
  const plain = plainLetters(text).split('\n\n');
  const isExtra = (index: number): boolean => {
    const [above = '', paragraph = ''] = [plain[index - 1], plain[index]];
    const [heading = '', ...lines] = paragraph.split('\n');
    const isHeaded = headsAnExtra(heading) || (!above.includes('\n') && headsAnExtra(above));
    return isHeaded && lines.length > 0 && !isOfFlights(paragraph);
  };
  return text
    .split('\n\n')
    .filter((_, index) => !isExtra(index))
    .join('\n\n')
    .replace(FARE_NOT_TAKEN, '');
}

/** Its line, or one of the few above, starts with such a word. */
export function isUnderAnExtra(scanner: Scanner, { start }: Span): boolean {
  const lines = scanner.plain.slice(Math.max(0, start - 160), start).split('\n');
  const heading = lines.findLastIndex((line) => line.search(EXTRA) === 0);
  return heading >= 0 && !isOfFlights(lines.slice(heading).join('\n'));
}
