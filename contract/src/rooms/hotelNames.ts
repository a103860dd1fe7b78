import { foldText } from '../text/matching';

function bare(text: string): string {
  return foldText(text).replace(/[\s,.]+/g, '');
}

/** Whether two names or addresses differ only in case, accents, spacing and punctuation. */
export function sameWords(a: string, b: string): boolean {
  return bare(a) === bare(b);
}

/** The same for one hotel on any weekend. */
export function hotelKey({ name, address }: { name: string; address: string }): string {
  return `${bare(name)} ${bare(address)}`;
}
