import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { ImportRow, ImportSource } from '@crew-travel/contract/imports/sheets';
import type { Items } from '@crew-travel/contract/mending/itemEdits';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { DocumentRow } from '../../../documents/standing';
import type { PeopleReader } from '../../cells/peopleCell';
import type { Losses } from '../../importer/losses';
import type { Learnt } from '../../importer/memory';
import type { IdMaker } from '../../importer/newIds';
import type { ImportBasis } from '../../importer/planImport';
import type { Place, Questions } from '../../importer/questions';
import type { Itinerary } from '../reading/reading';

/** A booking or a pass, without its bytes. Its number stands where a sheet has a row's. */
export interface Entry extends Itinerary {
  number: number;
  origin: string;
  /** Of what could be filed. */
  fingerprint: string | null;
  /** `preview` is of a photo, which its owner gets only if the office says so. */
  pass: { issuedOn: string | null; hasPage: boolean; preview: string | undefined } | null;
}

export type OtherWeekend = Pick<Weekend, 'id' | 'name' | 'startDate' | 'endDate'>;

export interface Drop {
  entries: Entry[];
  problems: string[];
  otherWeekends: OtherWeekend[];
  documents: DocumentRow[];
}

/** A document that the import gives someone, from the entry with this number. */
export type Filing = Pick<TravelDocument, 'userId' | 'category' | 'title' | 'bookingRef' | 'itemId'> &
  Pick<DocumentRow, 'flight' | 'issuedOn' | 'fingerprint'> & { number: number; hasPage?: boolean };

/** A drop on its way into a plan. */
export interface Joining extends ImportBasis, Drop {
  questions: Questions;
  losses: Losses;
  newId: IdMaker;
  peopleIn: PeopleReader;
  nameOf(userId: string): string;
  items: Items;
  rows: ImportRow[];
  learnt: Learnt;
  /** One for each leg or stay that is left for it. */
  leftFor: OtherWeekend[];
}

const MAX_SOURCE_LETTERS = 1500;

export function placeOf({ number }: Entry, value = ''): Place {
  return { row: number, cell: null, value };
}

export function sourceOf({ origin }: Entry, text: string): ImportSource {
  return { origin, text: text.length > MAX_SOURCE_LETTERS ? `${text.slice(0, MAX_SOURCE_LETTERS)}…` : text };
}
