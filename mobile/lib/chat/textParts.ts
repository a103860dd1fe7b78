import type { Mention } from '@crew-travel/contract/chat/chat';
import { dialLink } from '@crew-travel/contract/text/phone';
import { find as findLinks } from 'linkifyjs';

export interface TextPart {
  text: string;
  href?: string;
  mention?: Mention;
}

type Span = Omit<TextPart, 'text'> & { start: number; end: number };

/** An international or trunk prefix, or the North American pattern: gates, flights and dates have neither. */
const PHONE =
  /(?<![\w+/:.-])(?:(?:\+|\(?0)\d[\d \u00a0()\u2011-]{6,20}\d|\(?\d{3}\)?[ \u00a0-]\d{3}[\u2011-]\d{4})(?![\w:/])/g;
const DATE = /^\d\d-\d\d-\d{4}\b/;
/** Most messages cannot hold a link, and the finder takes long to build its tables. */
const MAY_LINK = /\S[.:]\S/;
const OPENABLE = /^(https?|mailto):/i;

function phoneNumbers(text: string): Span[] {
  return [...text.matchAll(PHONE)].flatMap(({ 0: number, index: start }) => {
    const digits = number.replace(/\D/g, '').length;
    const plausible = digits >= 9 && digits <= 15 && !DATE.test(number);
    return plausible ? [{ start, end: start + number.length, href: dialLink(number) }] : [];
  });
}

/** Cuts a message into plain text, mentions, links and phone numbers. Nothing in it is read as markup. */
export function textParts(text: string, mentions: Mention[] = []): TextPart[] {
  const spans: Span[] = [
    ...mentions.map((mention) => ({ start: mention.at, end: mention.at + mention.length, mention })),
    ...(MAY_LINK.test(text) ? findLinks(text, { defaultProtocol: 'https' }) : [])
      .filter(({ href }) => OPENABLE.test(href))
      .map(({ start, end, href }) => ({ start, end, href })),
    ...phoneNumbers(text),
  ];
  const parts: TextPart[] = [];
  let done = 0;
  for (const { start, end, ...meaning } of spans.sort((a, b) => a.start - b.start)) {
    if (start < done) continue;
    parts.push({ text: text.slice(done, start) }, { text: text.slice(start, end), ...meaning });
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}
