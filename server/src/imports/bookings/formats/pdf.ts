import { isSamePerson } from '@crew-travel/contract/people/names';
import { MAX_IMAGE_EDGE, MAX_PDF_BYTES } from '@crew-travel/contract/common/uploadLimits';
import { MAX_BOOKING_PAGES } from '@crew-travel/contract/imports/bookingLimits';
import { textOf } from '../passes/pictures';
import { passesOn, surveyPage, type PageSurvey } from '../passes/readPasses';
import { Unreadable, type Pass, type Problem, type ReadingContext } from '../reading/reading';
import { cleanText, heldPapers } from '../text/cleanText';
import { survey } from '../text/freeText';
import { readClearest, type TextReading } from '../text/readText';
import type { Contents, PageText, Source } from './contents';
import { openPdf, type Pdf } from './pdfium';

/** For a small or scanned barcode. */
const CLOSE_UP_EDGE = 3400;
const PASS_HEADING =
  /(?:^| {2})(?:boarding (?:pass|card)|bordkarte|carte d.embarquement|tarjeta de embarque|carta d.imbarco|instapkaart)(?:$| {2}| [-/|])/im;

const UNREAD_PASS = 'This page seems to hold a pass whose barcode cannot be read. Download the pass again.';
const ONLY_A_PICTURE =
  'This page is a picture, and words in a picture are not read. Add the mail or the original PDF.';

function readPages(pages: PageText[], context: ReadingContext): TextReading {
  const joined = (order: keyof PageText): string => cleanText(pages.map((page) => page[order]).join('\n\n'));
  return readClearest(joined('seen'), joined('stored'), context);
}

/** An agent may send everybody's tickets as one file. A page that names other people then starts another booking. */
function readTickets(pages: PageText[], context: ReadingContext): TextReading {
  const text = cleanText(pages.map(({ seen }) => seen).join('\n\n'));
  const tickets: { names: string[]; pages: PageText[] }[] = [];
  for (const page of pages) {
    const [last, { names }] = [tickets.at(-1), survey(cleanText(page.seen), context).travellers];
    const goesOn =
      last &&
      (last.names.length === 0 ||
        names.every((name) => last.names.some((known) => isSamePerson(name, known))));
    if (goesOn) Object.assign(last, { names: last.names.length > 0 ? last.names : names }).pages.push(page);
    else tickets.push({ names, pages: [page] });
  }
  const apart =
    tickets.length > 1 ? tickets.map((ticket) => readPages(ticket.pages, context).itineraries) : [];
  const eachStandsAlone =
    apart.length > 0 && apart.every((itineraries) => itineraries[0]?.segments[0]?.departureTime);
  return eachStandsAlone ? { text, itineraries: apart.flat() } : readPages(pages, context);
}

function mayHideAPass({ candidates, strangers, words }: PageSurvey): boolean {
  return candidates.length > 0 ? strangers.length > 0 : PASS_HEADING.test(textOf(words));
}

async function examine(
  pdf: Pdf,
  index: number,
  context: ReadingContext,
): Promise<{ found: PageSurvey; isScan: boolean; text: PageText }> {
  const page = await pdf.page(index, MAX_IMAGE_EDGE);
  const isScan = ({ candidates, words, pixels }: PageSurvey): boolean =>
    candidates.length + words.length === 0 && pixels.data.some((shade) => shade < 128);
  let found = await surveyPage(page, context);
  if (isScan(found) || mayHideAPass(found)) {
    const closeUp = await surveyPage(await pdf.page(index, CLOSE_UP_EDGE), context);
    if (closeUp.candidates.length > found.candidates.length) found = closeUp;
  }
  return { found, isScan: isScan(found), text: { seen: textOf(page.words), stored: page.text } };
}

export async function readPdf({ bytes, origin, context, allowance, turn }: Source): Promise<Contents> {
  const pdf = await openPdf(bytes);
  try {
    if (pdf.pageCount > allowance.pages)
      throw new Unreadable('tooLarge', `A file can have at most ${MAX_BOOKING_PAGES} pages. Split it.`);
    allowance.pages -= pdf.pageCount;
    const passes: Pass[] = [];
    const problems: Problem[] = [];
    const { firstPage = 0, pageCount = pdf.pageCount, texts = [], wasOnlyText = true } = turn ?? {};
    const end = Math.min(pdf.pageCount, firstPage + pageCount);
    let page = firstPage < end && (await examine(pdf, firstPage, context));
    for (let number = firstPage + 1; page; number++) {
      const { found, isScan, text } = page;
      const onPage = pdf.pageCount > 1 ? `${origin}, page ${number}` : origin;
      if (found.candidates.length === 0) texts.push(text);
      if (mayHideAPass(found)) problems.push({ origin: onPage, kind: 'unreadPass', message: UNREAD_PASS });
      if (isScan) problems.push({ origin: onPage, kind: 'nothingFound', message: ONLY_A_PICTURE });
      // Pictures are encoded on other threads, so the next page is examined meanwhile.
      const [made, next] = await Promise.allSettled([
        passesOn(found, onPage, context),
        number < end && examine(pdf, number, context),
      ]);
      if (made.status === 'rejected') throw made.reason;
      if (next.status === 'rejected') throw next.reason;
      passes.push(...made.value);
      page = next.value;
    }
    const isOnlyText = wasOnlyText && passes.length + problems.length === 0;
    if (end < pdf.pageCount)
      return { passes, problems, nextTurn: { firstPage: end, pageCount, texts, wasOnlyText: isOnlyText } };
    const holdsPapers = texts.some(({ seen, stored }) => heldPapers(cleanText(`${seen}\n\n${stored}`)));
    const isFit = isOnlyText && bytes.length <= MAX_PDF_BYTES && !holdsPapers;
    return { ...readTickets(texts, context), passes, problems, pdf: isFit ? bytes : undefined };
  } finally {
    pdf.close();
  }
}
