import { MAX_IMAGE_EDGE, MAX_PDF_BYTES } from '@crew-travel/contract/common/uploadLimits';
import { MAX_BOOKING_PAGES } from '@crew-travel/contract/imports/bookingLimits';
import { textOf } from '../passes/pictures';
import { passesOn, surveyPage, type PageSurvey } from '../passes/readPasses';
import { Unreadable, type Pass, type Problem } from '../reading/reading';
import { cleanText, heldPapers } from '../text/cleanText';
import { readClearest } from '../text/readText';
import type { Contents, Source } from './contents';
import { openPdf } from './pdfium';

/** For a small or scanned barcode. */
const CLOSE_UP_EDGE = 3400;
const PASS_HEADING =
  /^.{0,20}(?:boarding (?:pass|card)|bordkarte|carte d.embarquement|tarjeta de embarque|carta d.imbarco|instapkaart)(?![a-z]| [a-z]{2})/im;

function mayHideAPass({ candidates, strangers, words }: PageSurvey): boolean {
  return candidates.length > 0 ? strangers.length > 0 : PASS_HEADING.test(textOf(words));
}

export async function readPdf({ bytes, origin, context, allowance }: Source): Promise<Contents> {
  const pdf = await openPdf(bytes);
  try {
    if (pdf.pageCount > allowance.pages)
      throw new Unreadable('tooLarge', `A file can have at most ${MAX_BOOKING_PAGES} pages. Split it.`);
    allowance.pages -= pdf.pageCount;
    const passes: Pass[] = [];
    const problems: Problem[] = [];
    const [asSeen, asStored]: [string[], string[]] = [[], []];
    for (let index = 0; index < pdf.pageCount; index++) {
      const onPage = pdf.pageCount > 1 ? `${origin}, page ${index + 1}` : origin;
      const page = await pdf.page(index, MAX_IMAGE_EDGE);
      let found = await surveyPage(page, context);
      const isScan =
        found.candidates.length === 0 &&
        page.words.length === 0 &&
        page.pixels.data.some((shade) => shade < 128);
      if (isScan || mayHideAPass(found)) {
        const closeUp = await surveyPage(await pdf.page(index, CLOSE_UP_EDGE), context);
        if (closeUp.candidates.length > found.candidates.length) found = closeUp;
      }
      passes.push(...(await passesOn(found, onPage, context)));
      if (mayHideAPass(found)) {
        problems.push({
          origin: onPage,
          kind: 'unreadPass',
          message: 'This page seems to hold a pass whose barcode cannot be read. Download the pass again.',
        });
      } else if (found.candidates.length === 0) {
        if (isScan)
          problems.push({
            origin: onPage,
            kind: 'nothingFound',
            message:
              'This page is a picture, and words in a picture are not read. Add the mail or the original PDF.',
          });
        asSeen.push(textOf(page.words));
        asStored.push(page.text);
      }
    }
    const [seen, stored] = [cleanText(asSeen.join('\n\n')), cleanText(asStored.join('\n\n'))];
    const isOnlyText =
      passes.length + problems.length === 0 &&
      bytes.length <= MAX_PDF_BYTES &&
      ![seen, stored].some(heldPapers);
    return { ...readClearest(seen, stored, context), passes, problems, pdf: isOnlyText ? bytes : undefined };
  } finally {
    pdf.close();
  }
}
