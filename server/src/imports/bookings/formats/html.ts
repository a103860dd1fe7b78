import { DomUtils, parseDocument, Parser } from 'htmlparser2';
import { toJson } from 'microdata-node';
import { Unreadable } from '../reading/reading';

export interface WebPage {
  /** A table's rows are lines, with two spaces between the cells. */
  text: string;
  /** JSON-LD and microdata, as they came. */
  data: unknown[];
}

const MAX_DEPTH = 500;
/** The microdata library's time grows with the square of an item's elements. */
const MAX_MICRODATA_ELEMENTS = 8000;
const UNSEEN = new Set(['script', 'style', 'title', 'template', 's', 'del', 'strike']);
const UNSEEN_STYLE = /display: ?none|line-through/i;
const BLOCK =
  /^(?:p|div|br|tr|table|li|[uod]l|dt|h[1-6r]|section|article|header|footer|blockquote|pre|center)$/;
/** What keeps a script from old browsers and XML parsers. */
const WRAPPING = /(?:\/\/ ?)?(?:<!\[CDATA\[|\]\]>|<!--|-->)/g;
const VOCABULARY = /https?:\/\/(?:www\.)?schema\.org/g;
const CELL = /^(?:td|th|dd|img)$/;

/** Mail templates escape "ö" inside a script too, where HTML leaves it as written. */
function unescaped(_key: string, value: unknown): unknown {
  return typeof value === 'string'
    ? value.replace(/&#?\w{2,8};/g, (entity) => DomUtils.textContent(parseDocument(entity)))
    : value;
}

function parsedOrNothing(json: string): unknown {
  try {
    return JSON.parse(json.replace(WRAPPING, ''), unescaped);
  } catch {
    // The words of the page are still read.
    return null;
  }
}

/** Only parses: no script runs and no address is followed. */
export function parseHtml(html: string): WebPage {
  const pieces: string[] = [];
  const scripts: string[] = [];
  const open: { isUnseen: boolean; isData: boolean; keepsLines: boolean }[] = [];
  let [elements, gap, hasReservation] = [0, '', false];
  const part = (tag: string): void => {
    if (BLOCK.test(tag)) gap = tag === 'br' && gap.includes('\n') ? '\n\n' : gap.includes('\n') ? gap : '\n';
    else if (CELL.test(tag) && !gap.includes('\n')) gap = '  ';
  };
  new Parser({
    onopentag(tag, { style = '', type = '', itemtype = '' }) {
      if (open.length >= MAX_DEPTH)
        throw new Unreadable(
          'tooLarge',
          `This page is nested more than ${MAX_DEPTH} deep. Paste its text instead.`,
        );
      const parent = open.at(-1);
      elements++;
      hasReservation ||= itemtype.includes('Reservation');
      open.push({
        isUnseen: !!parent?.isUnseen || UNSEEN.has(tag) || UNSEEN_STYLE.test(style),
        isData: tag === 'script' && /^application\/ld\+json/i.test(type) && scripts.push('') > 0,
        keepsLines: !!parent?.keepsLines || tag === 'pre',
      });
      part(tag);
    },
    onclosetag(tag) {
      open.pop();
      if (tag !== 'br') part(tag);
    },
    ontext(text) {
      const { isUnseen, isData, keepsLines } = open.at(-1) ?? {};
      if (isData) scripts.push(`${scripts.pop()}${text}`);
      if (isUnseen) return;
      if (!keepsLines && !text.trim()) gap ||= ' ';
      else {
        pieces.push(gap, keepsLines ? text : text.replace(/[ \t\r\n]+/g, ' '));
        gap = '';
      }
    },
  }).end(html);
  const hasMicrodata = hasReservation && elements <= MAX_MICRODATA_ELEMENTS;
  return {
    text: pieces.join(''),
    data: [
      ...scripts.map(parsedOrNothing),
      ...(hasMicrodata ? toJson(html.replace(VOCABULARY, 'http://schema.org')).items : []),
    ],
  };
}
