import { MAX_BOOKING_LETTERS } from '@crew-travel/contract/imports/bookingLimits';
import { tidyText } from '../../files/grid';
import { Unreadable } from '../reading/reading';

const PART_OF_NAME = / \((?:(?:first|given|last|family) names?|surname)\)/gi;
const NAME_IN_TWO_FIELDS =
  /\b(?:(?:first|given) names?|vorname): {1,2}(.{1,40}?)(?:\n| {2})(?:(?:last|family) name|surname|nachname): {1,2}/gi;
const SURNAME_FIELD_FIRST =
  /\b(?:(?:last|family) name|surname|nachname|nom) ?: {1,2}(.{1,40}?)(?:\n| {2})(?:(?:first|given) names?|forename|vorname|prénom) ?: {1,2}/gi;
const WITHHELD = '[withheld]';
/** An agent's entries for identity papers, with the line that one may run on to. */
const PAPERS_ENTRY =
  /(\b(?:SSR ?|SR ?|[34])?(?:DOCS|DOCO|DOCA|FOID|PSPT)(?=[ /]?[A-Z\d]{2}|\/)).*(?:\n(?!\d{1,3}[ .]|RP\/|VLOC|\w{6}\/\w\w )[A-Z\d]{0,30}\/.*)?/g;
const PAPERS_NUMBER =
  /((?:pass[ae]?port[oe]?|pasaporte|paspoort|reisepass|pass-?(?:nummer|nr)|ausweis|document[oi]?|identity|\bID (?:card|n[ou])|\bDNI|\bNIE)[^\d\n]{0,30}?\n?)\b(?:[A-Z]{1,2} )?(?=[A-Z]{0,8}\d)[A-Z\d]{7,12}\b/gi;
const PAPERS_HEADING =
  /(?:^| {2}|\| )(?:pass[ae]?port[oe]?|pasaporte|reisepass|travel document)(?: n\w{1,5}\.?)?(?: {2}| \||$)/im;
const LIKE_A_PAPERS_NUMBER = /\b(?=(?:[A-Z]{0,4}\d){2})(?!E[ZJ][YUS]\d|\d\d[A-Z]{3}20)[A-Z\d]{8,10}\b/g;

function withoutPapers(text: string): string {
  const labelled = text
    .replace(PAPERS_ENTRY, `$1 ${WITHHELD}`)
    .replace(PAPERS_NUMBER, (all, label: string) =>
      /booking|ref|flight/i.test(label) ? all : label + WITHHELD,
    );
  // In a table the number stands far from its heading.
  return PAPERS_HEADING.test(labelled) ? labelled.replace(LIKE_A_PAPERS_NUMBER, WITHHELD) : labelled;
}

/** Every reader starts from this: no quote marks of mail, no runs of space, and no passport numbers. */
export function cleanText(raw: string): string {
  const lines = tidyText(raw)
    .split('\n')
    .map((line) =>
      line
        .replace(/^[>\s]+/, '')
        .replace(/\s{2,}|\t/g, '  ')
        .replace(/(?<=\w) ?\.{4,80} ?(?=\w)/g, ': ')
        .replace(/([-=_*.~])\1{3,}/g, '$1$1$1')
        .replace(/(?<=^| )_([^\s_][^_]{0,60})_(?!\w)/g, '$1')
        .trimEnd(),
    );
  const text = lines
    .join('\n')
    .replace(PART_OF_NAME, '')
    .replace(NAME_IN_TWO_FIELDS, 'Name: $1 ')
    .replace(SURNAME_FIELD_FIRST, 'Name: $1/')
    .replace(/\n{3,}/g, '\n\n');
  if (text.length > MAX_BOOKING_LETTERS) {
    throw new Unreadable(
      'tooLarge',
      `A booking can have at most ${MAX_BOOKING_LETTERS.toLocaleString('en-GB')} characters of text. Split it.`,
    );
  }
  return withoutPapers(text);
}

export function heldPapers(cleaned: string): boolean {
  return cleaned.includes(WITHHELD);
}
