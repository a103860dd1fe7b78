import { plainPunctuation } from './matching';

const MOST_DIGITS = 15;
/** Fewer are a country and area code, as before the slash of "+49 2691/302630". */
const FEWEST_DIGITS = 8;
const EXTENSION = / ?(?:ext\.?|x) ?/i;
const NUMBER = String.raw`[+(]{0,2}\d[\d ()./-]{2,}`;

/** A number as people write it, perhaps with an extension, and then perhaps a second. */
export const PHONE_FIELD = new RegExp(
  String.raw`^$|^${NUMBER}(?:(?:[Ee]xt\.?|x) ?\d+ ?)?(?:(?:[,;/] ?|or |(?=\+))${NUMBER})?$`,
);

/** A number as it was meant, without what a phone's Contacts or a web page puts in a copy of it. */
export function tidyPhone(text: string): string {
  return plainPunctuation(text)
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/^ ?tel:/i, '')
    .trim();
}

/** The bracketed zero is only for calls within the country, and 00 does not lead abroad from everywhere. */
function keysOf(number: string): string {
  const abroad = number.replace(/^[ (]*(?:\+|0011|00)/, '+');
  return (abroad.startsWith('+') ? abroad.replace(/\( ?0/, '') : abroad).replace(/[^\d+]/g, '');
}

const digitsIn = (number: string): number => keysOf(number).replace('+', '').length;

/** A slash or a space may stand within a number too, so it parts two only when both sides are long enough. */
function firstOf(numbers: string): string {
  const isTooLong = digitsIn(numbers) > MOST_DIGITS;
  for (const gap of isTooLong ? [/\/| - /g, / (?=\(?0)/g, / /g] : [/\//g]) {
    const cuts = [...numbers.matchAll(gap)].map(({ index }) => index);
    const shorter = (cut: number): number =>
      Math.min(digitsIn(numbers.slice(0, cut)), digitsIn(numbers.slice(cut)));
    const [evenest] = cuts
      .filter((cut) => shorter(cut) >= FEWEST_DIGITS)
      .sort((a, b) => shorter(b) - shorter(a));
    if (evenest) return numbers.slice(0, evenest);
  }
  // "07700 900123/4" gives only the ending of the second.
  const [first = '', ...endings] = numbers.split('/');
  return endings.length === 1 && digitsIn(first) > FEWEST_DIGITS ? first : numbers;
}

/** The link that calls a field's first number, with a pause before its extension. */
export function dialLink(field: string): string {
  const [listed = ''] = tidyPhone(field)
    .replace(/(\d)\D*\+/, '$1,')
    .split(/[,;]|or/);
  const [number = '', extension] = listed.split(EXTENSION);
  return `tel:${keysOf(firstOf(number))}${extension ? `,${extension.replace(/\D.*/, '')}` : ''}`;
}
