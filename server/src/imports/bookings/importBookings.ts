import { hash } from 'node:crypto';
import { PDF_MIME, TEXT_MIME } from '@crew-travel/contract/common/uploadLimits';
import type { ImportChoices, ImportPreview } from '@crew-travel/contract/imports/sheets';
import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { Viewer } from '../../access/viewer';
import { insertDocuments } from '../../documents/documentStore';
import { standingDocuments } from '../../documents/standing';
import { dropUnusedFiles } from '../../files/attachments';
import type { FileStore } from '../../files/fileStore';
import { storeFile } from '../../files/storeFile';
import { draftOf } from '../../plan/drafts';
import { inTransaction } from '../../platform/database';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { workerTask } from '../../platform/workers/pool';
import { importIntoPlan, type PlanImporter } from '../importer/planImport';
import type joinBookingsTask from './joinBookings.task';
import type { Drop, Entry, Filing } from './joining/drop';
import type { Booking, Pass, Problem, Reading } from './reading/reading';

const joinBookings = workerTask<typeof joinBookingsTask>('imports/bookings/joinBookings');

export interface BookingUpload {
  readings: Reading[];
  choices: ImportChoices;
  apply: boolean;
}

/** An entry, and the bytes that stay on this thread. */
interface Found {
  entry: Omit<Entry, 'number'>;
  file: { bytes: Uint8Array; mime: string } | null;
  barcode?: Pass['barcode'];
}

const fingerprintOf = (text: string): string => hash('sha256', text, 'base64url');
const inWords = ({ origin, message }: Problem): string => `${origin}: ${message}`;

function foundBooking({ document, ...booking }: Booking): Found {
  return {
    entry: { ...booking, fingerprint: document && fingerprintOf(document.text), pass: null },
    file:
      document &&
      (document.pdf
        ? { bytes: document.pdf, mime: PDF_MIME }
        : { bytes: Buffer.from(document.text), mime: TEXT_MIME }),
  };
}

function foundPass({ origin, name, legs, issuedOn, barcode, picture, photo }: Pass): Found {
  const itinerary = { travellers: [name], segments: legs, stays: [], doubts: [] };
  const pass = { issuedOn, hasPage: picture !== null, preview: photo?.preview };
  return {
    entry: { ...itinerary, origin, fingerprint: fingerprintOf(barcode.text), pass },
    file: picture ?? photo ?? null,
    barcode,
  };
}

function storedBarcode({ png, symbology }: Pass['barcode'], hasPage: boolean): string {
  const image = `data:image/png;base64,${Buffer.from(png).toString('base64')}`;
  return JSON.stringify({ image, symbology, hasPage } satisfies TravelDocument['barcode']);
}

function nothingRead(problems: Problem[]): Refusal {
  const areAll = (kind: Problem['kind']): boolean => problems.every((problem) => problem.kind === kind);
  const message = problems.slice(0, 5).map(inWords).join(' ') || 'No booking was found.';
  const status = areAll('unsupported') ? 415 : areAll('tooLarge') ? 413 : 422;
  return new Refusal(status, 'nothingRead', message, { fields: { file: message } });
}

/** An ordinary import, which also files its passes and confirmations. They stand or fall with it. */
export async function importBookings(
  services: Services,
  store: FileStore,
  author: Viewer,
  weekendId: string,
  upload: BookingUpload,
): Promise<ImportPreview> {
  const { db } = services;
  const { readings, choices } = upload;
  const found = readings.flatMap(({ bookings, passes }) => [
    ...bookings.map(foundBooking),
    ...passes.map(foundPass),
  ]);
  const problems = readings.flatMap((reading) => reading.problems);
  if (found.length === 0) throw nothingRead(problems);
  const stored = new Map<number, { id: string; fileUrl: string }>();
  let filings: Filing[] = [];

  async function readDrop(): Promise<Drop> {
    const steps = choices.into === 'draft' ? await draftOf(db, author, weekendId) : [];
    return {
      entries: found.map(({ entry }, index) => ({ ...entry, number: index + 1 })),
      problems: problems.map(inWords),
      documents: await standingDocuments(
        db,
        { weekendId },
        steps.map(({ id }) => id),
      ),
      otherWeekends: await db
        .selectFrom('weekends')
        .select(['id', 'name', 'startDate', 'endDate'])
        .where('teamId', '=', author.teamId)
        .where('id', '!=', weekendId)
        .where('deletedAt', 'is', null)
        .orderBy('startDate')
        .orderBy('id')
        .execute(),
    };
  }

  const importer: PlanImporter<BookingUpload> = {
    summary: found.every(({ barcode }) => barcode) ? 'Added boarding passes' : 'Added bookings',
    async propose({ apply }, basis) {
      const proposal = await joinBookings(await readDrop(), choices, basis);
      const isReady = apply && proposal.preview.questions.every(({ answer }) => answer !== null);
      filings = isReady ? proposal.filings : [];
      for (const { number, hasPage } of filings) {
        const { barcode, file: whole } = found[number - 1] ?? {};
        const file = barcode && !hasPage ? { bytes: barcode.png, mime: 'image/png' } : whole;
        if (file && !stored.has(number)) stored.set(number, await storeFile(services, store, author, file));
      }
      return proposal;
    },
    async alsoWrite(trx, importId) {
      const documents = filings.map(({ number, hasPage = false, ...filing }) => {
        const barcode = found[number - 1]?.barcode;
        const fileUrl = stored.get(number)?.fileUrl ?? '';
        return { ...filing, importId, fileUrl, barcode: barcode ? storedBarcode(barcode, hasPage) : null };
      });
      await insertDocuments(services, trx, author, weekendId, documents);
    },
  };
  try {
    return await importIntoPlan(services, author, weekendId, importer, upload);
  } finally {
    const fileIds = [...stored.values()].map(({ id }) => id);
    if (fileIds.length > 0) await inTransaction(db, (trx) => dropUnusedFiles(services, trx, fileIds));
  }
}
