import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import {
  fittingTitle,
  passStillBoards,
  type PassedFlight,
  type PossibleFlight,
} from '@crew-travel/contract/paperwork/passes';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { inBatches, type Db } from '../platform/database';
import type { JsonText } from '../platform/tables';

// Whether a document is offered is worked out when it is read, so undoing any edit brings back what it took.

export interface DocumentRow extends Omit<TravelDocument, 'barcode' | 'isWithdrawn' | 'mayBeFor'> {
  /** A pass's `PassedFlight`, or with no `itemId` its `PossibleFlight`s once it has any. A read booking's are a list too. */
  flight: JsonText | null;
  barcode: JsonText | null;
  issuedOn: string | null;
  /** The import with which it stands or falls, and what tells the same one when it is dropped again. */
  importId: string | null;
  fingerprint: string | null;
}

declare module '../platform/tables' {
  interface Tables {
    documents: DocumentRow;
  }
}

/** Oldest first: those given by hand, and those of the imports that are live or in the given draft steps. */
export async function standingDocuments(
  db: Db,
  { weekendId, userId }: { weekendId: string; userId?: string },
  stepIds: string[] = [],
): Promise<DocumentRow[]> {
  const rows = await db
    .selectFrom('documents')
    .leftJoin('sheetImports as imports', (join) =>
      join.onRef('imports.weekendId', '=', 'documents.weekendId').onRef('imports.id', '=', 'importId'),
    )
    .selectAll('documents')
    .select(['state', 'carrierId'])
    .where('documents.weekendId', '=', weekendId)
    .$if(userId !== undefined, (query) => query.where('userId', '=', userId ?? ''))
    .orderBy('uploadedAt')
    .orderBy('number')
    .orderBy('documents.id')
    .execute();
  return rows.flatMap(({ state, carrierId, ...row }) =>
    !row.importId || state === 'live' || (state === 'drafted' && stepIds.includes(carrierId ?? ''))
      ? row
      : [],
  );
}

/** The flights that a booking has, or a pass is or may be for, by item id, as they were when it came. */
function flightsOf({ category, itemId, flight, title }: DocumentRow): [string, PassedFlight | null][] {
  const listed = (): PossibleFlight[] => JSON.parse(flight ?? '[]') as PossibleFlight[];
  if (category !== 'boardingPass') return listed().map((was) => [was.id, was]);
  if (itemId) return [[itemId, JSON.parse(flight ?? 'null') as PassedFlight | null]];
  return fittingTitle(listed(), title).map((was) => [was.id, was]);
}

function stillBoarded(row: DocumentRow, items: ReadonlyMap<string, PlanItem>): string[] {
  return flightsOf(row).flatMap(([id, was]) => (passStillBoards(row.userId, was, items.get(id)) ? id : []));
}

export function isWithdrawn(row: DocumentRow, items: ReadonlyMap<string, PlanItem>): boolean {
  return (
    row.category === 'boardingPass' && flightsOf(row).length > 0 && stillBoarded(row, items).length === 0
  );
}

async function itemsOfDocuments(
  db: Db,
  weekendId: string,
  rows: DocumentRow[],
): Promise<Map<string, PlanItem>> {
  const items = new Map<string, PlanItem>();
  for (const ids of inBatches([...new Set(rows.flatMap(flightsOf).map(([id]) => id))])) {
    const records = await db
      .selectFrom('planRecords')
      .select(['id', 'fields'])
      .where((record) => record.and({ weekendId, kind: 'item' }))
      .where('id', 'in', ids)
      .execute();
    for (const { id, fields } of records) if (fields) items.set(id, JSON.parse(fields) as PlanItem);
  }
  return items;
}

export function barcodeOf({ barcode }: DocumentRow): TravelDocument['barcode'] {
  return barcode ? (JSON.parse(barcode) as TravelDocument['barcode']) : undefined;
}

export function documentOf(row: DocumentRow, items: ReadonlyMap<string, PlanItem>): TravelDocument {
  const { flight: _flight, issuedOn: _issuedOn, importId: _importId, fingerprint: _print, ...shown } = row;
  return {
    ...shown,
    barcode: barcodeOf(row),
    ...(row.category === 'boardingPass' && !row.itemId && { mayBeFor: stillBoarded(row, items) }),
  };
}

/** A weekend's documents as they stand. A pass that was read replaces its owner's earlier ones for that leg. */
export async function currentDocuments(
  db: Db,
  whose: { weekendId: string; userId?: string },
): Promise<TravelDocument[]> {
  const rows = await standingDocuments(db, whose);
  const items = await itemsOfDocuments(db, whose.weekendId, rows);
  const replaced = new Set<string>();
  const current = rows.toReversed().flatMap((row) => {
    const leg = `${row.category} ${row.userId} ${row.itemId}`;
    if (replaced.has(leg)) return [];
    if (isWithdrawn(row, items)) return { ...documentOf(row, items), isWithdrawn: true };
    // It stays, since its other flights and its ticket number may still be needed.
    if (row.category === 'booking' && stillBoarded(row, items).length < flightsOf(row).length)
      return { ...documentOf(row, items), title: `Out of date: ${row.title}` };
    if (row.barcode) replaced.add(leg);
    return documentOf(row, items);
  });
  return current.reverse();
}
