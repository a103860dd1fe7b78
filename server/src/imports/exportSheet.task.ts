import type { SheetFormat } from '@crew-travel/contract/imports/sheetLimits';
import { writeSheet, type OutgoingSheet, type SheetFile } from './files/writeSheet';
import { planSheet } from './items/exportItems';

/** Takes a sheet's rows or, since a large plan's are slow to word, what to make them from. */
export default function exportSheet(
  content: OutgoingSheet | { ofPlan: Parameters<typeof planSheet> },
  format: SheetFormat,
): Promise<SheetFile> {
  return writeSheet('ofPlan' in content ? planSheet(...content.ofPlan) : content, format);
}
