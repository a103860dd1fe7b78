import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { applyOperations, reverseOperations } from '@crew-travel/contract/plan/planOperations';
import type { JsonText } from '../platform/tables';
import type { ImportBasis, ImportProposal, SheetUpload } from './importer/planImport';
import { proposeFromSheet } from './importer/proposeFromSheet';
import { mergeItems } from './items/mergeItems';
import { itemTable } from './shapes/itemRows';
import { sheetOfMarks } from './shapes/marks';
import { mergeMaster } from './shapes/master';
import { planLayout } from './shapes/recognise';

export default function importPlan(
  upload: SheetUpload,
  basis: ImportBasis,
  changesSince: (version: number) => Promise<JsonText[]>,
): Promise<ImportProposal> {
  /** The items as they were exported: the live plan with every later change taken back. */
  async function itemsAt(version: string): Promise<PlanItem[]> {
    if (!/^\d{1,9}$/.test(version)) return [];
    const later = (await changesSince(Number(version))).flatMap((text) => JSON.parse(text) as Operation[]);
    return applyOperations(basis.live, reverseOperations(later), { overwrite: true }).plan.items;
  }

  return proposeFromSheet(upload, basis, planLayout(basis.team), async (context) => {
    const { table, plan } = context;
    if (table.has('name') || table.has('lastName')) return mergeMaster(context);
    if (table.has('mark')) return mergeItems(sheetOfMarks(context));
    const ids = new Set(plan.items.map(({ id }) => id));
    // Another weekend's export has versions too, but they mean nothing here.
    const version = table.rows.find((row) => ids.has(row.text('id')))?.text('version') ?? '';
    return mergeItems({ ...context, table: itemTable(table) }, { items: await itemsAt(version), version });
  });
}
