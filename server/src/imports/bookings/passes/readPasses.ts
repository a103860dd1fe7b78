import { isSamePerson } from '@crew-travel/contract/people/names';
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE } from '@crew-travel/contract/common/uploadLimits';
import type { Sharp } from 'sharp';
import { Unreadable, type Barcode, type Pass, type Picture, type ReadingContext } from '../reading/reading';
import { cleanText, heldPapers } from '../text/cleanText';
import { survey } from '../text/freeText';
import { nameWords } from '../text/writtenNames';
import { redraw, scanFully, scanOnce, type Scan } from './barcodes';
import { partPage, type Holding } from './partPage';
import { decodePass, withPrintedTimes, type PassData } from './passData';
import { cutOut, overlap, textOf, type Box, type Pixels, type Word } from './pictures';

export interface Page {
  pixels: Pixels;
  /** None on a photo or a scan. */
  words: Word[];
}

interface Candidate extends Holding {
  barcode: Barcode;
  data: PassData;
}

export interface PageSurvey extends Page {
  candidates: Candidate[];
  /** Barcodes that could not be read, and the names of people whom no barcode accounts for. */
  strangers: Box[];
}

const MAX_PASSES_ON_A_PAGE = 24;
const PREVIEW_EDGE = 640;

export async function passFrom(
  barcode: Barcode,
  data: PassData,
  printed: string,
  origin: string,
  context: ReadingContext,
): Promise<Pass> {
  const png = await redraw(barcode);
  if (!png)
    throw new Unreadable(
      'unreadPass',
      `The barcode for ${data.name} could not be drawn again. Add this pass as a document.`,
    );
  return {
    origin,
    ...data,
    legs: withPrintedTimes(data.legs, cleanText(printed), context),
    barcode: { ...barcode, png },
    picture: null,
  };
}

/** A pass may carry its barcode twice, once on its stub. */
function candidatesOf({ sightings }: Scan, near: string): Candidate[] {
  const byPass = new Map<string, Candidate>();
  for (const { box, ...barcode } of sightings) {
    const [data, key] = [decodePass(barcode.text, near), barcode.text.slice(0, 57)];
    if (data && !byPass.has(key)) byPass.set(key, { barcode, data, barcodes: [], words: [] });
    byPass.get(key)?.barcodes.push(box);
  }
  if (byPass.size > MAX_PASSES_ON_A_PAGE)
    throw new Unreadable('tooLarge', `A page can hold at most ${MAX_PASSES_ON_A_PAGE} passes.`);
  const start = ({ barcodes: [box] }: Candidate): number => (box ? 100 * box.top + box.left : 0);
  return [...byPass.values()].sort((a, b) => start(a) - start(b));
}

function marksOf({ name, legs }: Pick<PassData, 'name' | 'legs'>): string[] {
  const words = nameWords(name).flatMap((word) => [word, word.replace(/(?:mrs?|ms|miss|mstr)$/, '')]);
  const codes = legs.flatMap(({ passengers }) =>
    passengers.flatMap(({ seat, reference }) => [seat ?? '', reference ?? '']),
  );
  return [...words, ...codes].filter((mark) => mark.length > 2);
}

/** The words that have one of these marks and that none of the others would print. */
function wordsWith(words: Word[], marks: string[], others: Candidate[]): Word[] {
  const shared = new Set(others.flatMap(({ data }) => marksOf(data)));
  const own = new Set(marks.filter((mark) => !shared.has(mark)));
  return words.filter(({ text }) => [...nameWords(text), ...text.split(/\W/)].some((part) => own.has(part)));
}

export async function surveyPage(page: Page, context: ReadingContext): Promise<PageSurvey> {
  const { travellers, clues } = survey(cleanText(textOf(page.words)), context);
  const { names } = travellers;
  const unaccounted = (found: Candidate[]): string[] =>
    names.filter((name) => !found.some(({ data }) => isSamePerson(name, data.name)));
  const tellsOfOnePass =
    names.length === 1 && new Set(clues.flights.map(({ value }) => value.number)).size === 1;
  const glance = tellsOfOnePass ? await scanOnce(page.pixels) : undefined;
  const isAll = glance?.smudges.length === 0 && candidatesOf(glance, context.near).length === 1;
  const scan = isAll ? glance : await scanFully(page.pixels);
  const candidates = candidatesOf(scan, context.near);
  // As many names as owners are those owners, however differently they are spelled.
  const others =
    names.length > new Set(candidates.map(({ data }) => data.name)).size ? unaccounted(candidates) : [];
  const named = others.flatMap((name) => wordsWith(page.words, marksOf({ name, legs: [] }), candidates));
  return { ...page, candidates, strangers: [...scan.smudges, ...named] };
}

async function pictureOf(pixels: Pixels, box: Box): Promise<Picture> {
  const picture = (): Sharp =>
    cutOut(pixels, box).resize({
      width: MAX_IMAGE_EDGE,
      height: MAX_IMAGE_EDGE,
      fit: 'inside',
      withoutEnlargement: true,
    });
  const lossless = await picture().png({ compressionLevel: 3 }).toBuffer();
  if (lossless.length <= MAX_IMAGE_BYTES) return { bytes: lossless, mime: 'image/png' };
  return { bytes: await picture().jpeg({ quality: 85 }).toBuffer(), mime: 'image/jpeg' };
}

/** Words in a picture are not read, so a neighbour's pass whose barcode is covered or cut off leaves no trace. */
async function photoOf(
  { pixels, words, candidates, strangers }: PageSurvey,
  whole: Box,
): Promise<Pass['photo']> {
  const areaOf = ({ left, top, right, bottom }: Box): number => (right - left) * (bottom - top);
  const isOnlyBarcode = candidates[0]?.barcodes.some((box) => areaOf(box) > areaOf(whole) / 2);
  if (words.length + strangers.length > 0 || candidates.length > 1 || isOnlyBarcode) return undefined;
  const small = await cutOut(pixels, whole)
    .resize({ width: PREVIEW_EDGE, height: PREVIEW_EDGE, fit: 'inside' })
    .jpeg({ quality: 50 })
    .toBuffer();
  return {
    ...(await pictureOf(pixels, whole)),
    preview: `data:image/jpeg;base64,${small.toString('base64')}`,
  };
}

/** Some airlines print the passport number on the pass. */
function withoutPapers({ pixels, words }: Page): Pixels {
  const cleaned = cleanText(textOf(words));
  if (!heldPapers(cleaned)) return pixels;
  const kept = new Set(cleaned.split(/\s+/));
  const data = new Uint8Array(pixels.data);
  for (const { left, top, right, bottom } of words.filter(({ text }) => /\d/.test(text) && !kept.has(text))) {
    for (let y = Math.max(0, Math.floor(top)); y < Math.min(bottom, pixels.height); y++) {
      data.fill(
        255,
        4 * (y * pixels.width + Math.max(0, Math.floor(left))),
        4 * (y * pixels.width + Math.min(pixels.width, Math.ceil(right))),
      );
    }
  }
  return { ...pixels, data };
}

export async function passesOn(page: PageSurvey, origin: string, context: ReadingContext): Promise<Pass[]> {
  const { words, candidates, strangers } = page;
  if (candidates.length === 0) return [];
  const pixels = withoutPapers(page);
  // Names are cut to 20 letters, so one name twice on one flight is two people.
  const othersThan = ({ data }: Candidate): Candidate[] =>
    candidates.filter(
      (other) =>
        other.data !== data &&
        (other.data.name !== data.name || other.data.legs[0]?.flightNumber === data.legs[0]?.flightNumber),
    );
  for (const candidate of candidates) {
    candidate.words = wordsWith(
      words,
      marksOf(candidate.data),
      candidates.filter((other) => other !== candidate),
    );
  }
  const wholePage = { left: 0, top: 0, right: pixels.width, bottom: pixels.height };
  const parts = partPage(pixels, wholePage, candidates);

  const passes: Pass[] = [];
  for (const candidate of candidates) {
    const part = parts.get(candidate) ?? wholePage;
    const foreign = [
      ...strangers,
      ...othersThan(candidate).flatMap((other) => [...other.barcodes, ...other.words]),
    ];
    const ownWords = words.filter((word) => overlap(word, part));
    const printed = textOf(ownWords);
    const isOnlyTheirs =
      wordsWith(ownWords, marksOf(candidate.data), []).length > 0 &&
      !foreign.some((box) => overlap(box, part));
    const [picture, pass] = await Promise.all([
      isOnlyTheirs ? pictureOf(pixels, part) : null,
      passFrom(candidate.barcode, candidate.data, printed, origin, context),
    ]);
    passes.push({ ...pass, picture, photo: await photoOf(page, wholePage) });
  }
  return passes;
}
