// Offices also type references and room numbers into titles and places, which are shown where those must not be.

const BLANK = '…';
const SHORTEST_REFERENCE = 4;
/** From this length a reference is no accident, even inside a longer word or with spaces in it. */
const UNMISTAKABLE_REFERENCE = 6;
/** A shorter room number is as likely a date, a count or a garage. */
const UNMISTAKABLE_ROOM = 3;

const words = (list: string): string => `(?<!\\p{L})(?:${list.trim().split(/\s+/).join('|')})`;
const pattern = (source: string): RegExp => new RegExp(source, 'iu');

const ROOM = `${words(`
  rooms? bedroom rm r suites? ste apartment apt flat studio unit cabin chalet villa lodge bungalow key
  \\p{L}*zimmer zi chambre ch habitaci[oó]n? hab cuarto camera stanza quarto su[ií]te apto kamer rum rom værelse huone
  pok[oó]j szoba oda soba номер комната δωμάτιο غرفة`)}|部屋|客室|房间|房間|房号|객실`;
const NUMBER_WORD = 'number|nummer|num[eé]ro|número|n[or°º]';
const INTRODUCED = `(?:[^\\p{L}\\p{N}]{0,3}(?:${NUMBER_WORD}|is))?[^\\p{L}\\p{N}]{0,3}`;
/** The 814 and the 815 of "Rooms 814, 815 and 816". */
const LISTED = '(?:\\p{L}?\\p{N}+\\p{L}? ?(?:[,/&+-]|and|or) ?)*';

const AFTER_ROOM = pattern(`(?:${ROOM})${INTRODUCED}${LISTED}$`);
const BEFORE_ROOM = pattern('^(?: ?(?:号室|号房|號房|室|房|호)|[-.]\\p{L}{0,2} szoba)');
const AFTER_OTHER_THING = pattern(
  `${words(`
    garages? pit box bay paddock gate terminal platform stand grandstand hall level floor door desk table lane turn post
    car van bus coach truck train flight route round race stage lap day row
    (?:meeting|briefing|conference|press|media|hospitality|stewards'?)\\W(?:room|suite|unit)`)}${INTRODUCED}${LISTED}$`,
);
const AFTER_POINTER = pattern(`(?:^|[#№(]|${words(`in at to hotel inn motel ${NUMBER_WORD}`)}\\.?) ?$`);
const ENDS_PHRASE = /^ ?($|[,;.)])/;
const STREET = words(
  'street st road rd avenue ave lane way drive boulevard blvd highway via viale rue calle',
);
const BEFORE_STREET = pattern(`^,? (?:\\p{L}+\\.? ){0,3}${STREET}(?!\\p{L})`);

/** Whether a number that is someone's room is meant as that, going by what stands on each side of it. */
function meansTheRoom(before: string, after: string, isLikely: boolean): boolean {
  const isInTimeOrDate = /\d[:.]$/.test(before) || /^[:.]\d/.test(after);
  if (isInTimeOrDate || AFTER_OTHER_THING.test(before)) return false;
  if (AFTER_ROOM.test(before) || BEFORE_ROOM.test(after)) return true;
  if (/[a-z]$/i.test(before) || /^[a-z]/i.test(after) || BEFORE_STREET.test(after)) return false;
  return isLikely || (AFTER_POINTER.test(before) && ENDS_PHRASE.test(after));
}

const literally = (text: string): string =>
  text.replace(/[^\p{L}\p{N}]/gu, (mark) => `\\u{${mark.codePointAt(0)?.toString(16)}}?`);
/** A Japanese or Chinese keyboard types 815 as ８１５. */
const narrowed = (text: string): string =>
  text.replace(/[０-９Ａ-Ｚａ-ｚ]/g, (wide) => wide.normalize('NFKC'));
const bare = (text: string): string =>
  narrowed(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
const unpadded = (roomNumber: string): string => narrowed(roomNumber).replace(/^0+(?=\d)/, '');

function referenceHider(references: string[]): (text: string) => string {
  const known = new Set(
    references.flatMap((typed) => [typed, ...(typed.match(/\b(?=\w*\d|[A-Z]{6}\b)\w{6,}/g) ?? [])]).map(bare),
  );
  const lengths = [...new Set([...known].map(({ length }) => length))]
    .filter((length) => length >= SHORTEST_REFERENCE)
    .sort((a, b) => b - a);
  const asTyped = new Set(references.map((reference) => reference.toLowerCase()));

  return (text) => {
    const letters = [...text.matchAll(/[\p{L}\p{N}]/gu)];
    const folded = letters.map(([letter]) => letter.toLowerCase());
    const endOf = (at: number): number => (letters[at] ? letters[at].index + letters[at][0].length : -1);
    const startsWord = (at: number): boolean => letters[at]?.index !== endOf(at - 1);
    const isReference = (at: number, length: number): boolean => {
      if (at + length > letters.length || !known.has(folded.slice(at, at + length).join(''))) return false;
      const written = text.slice(letters[at]!.index, endOf(at + length - 1)).toLowerCase();
      const standsAlone = startsWord(at) && startsWord(at + length);
      const isUnbroken = known.has(written) || asTyped.has(written);
      return length < UNMISTAKABLE_REFERENCE ? standsAlone && isUnbroken : standsAlone || isUnbroken;
    };
    let [shown, copied] = ['', 0];
    for (let at = 0; at < letters.length; at++) {
      const length = lengths.find((candidate) => isReference(at, candidate));
      if (!length) continue;
      shown += text.slice(copied, letters[at]!.index) + BLANK;
      at += length - 1;
      copied = endOf(at);
    }
    return shown + text.slice(copied);
  };
}

/** `ownRooms` are the rooms of those whom the text is about: there, the number needs no word before it. */
export type Hider = (text: string, ownRooms?: string[]) => string;

export function secretsHider(references: string[], roomNumbers: string[]): Hider {
  const hideReferences = referenceHider(references);
  const longestFirst = [...new Set(roomNumbers.filter(bare).map(unpadded))].sort(
    (a, b) => b.length - a.length,
  );
  const rooms = new RegExp(
    `(?<!\\p{N})0*(${longestFirst.map(literally).join('|') || '(?!)'})(?!\\p{N})`,
    'giu',
  );

  return (text, ownRooms = roomNumbers) => {
    const read = narrowed(text);
    const hidden = hideReferences(read)
      .replace(/(?<=\bseat:? ?)\d{1,2}[a-l]\b/gi, BLANK)
      .replace(rooms, (found: string, number: string, at: number, whole: string) => {
        const isLikely =
          found.length >= UNMISTAKABLE_ROOM && ownRooms.some((own) => bare(unpadded(own)) === bare(number));
        const [before, after] = [whole.slice(Math.max(0, at - 60), at), whole.slice(at + found.length)];
        return meansTheRoom(before, after, isLikely) ? BLANK : found;
      });
    return hidden === read ? text : hidden;
  };
}
