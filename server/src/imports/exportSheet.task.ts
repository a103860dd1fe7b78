import type { SheetFormat } from '@crew-travel/contract/imports/sheetLimits';
import { writeSheet, type OutgoingSheet, type SheetFile } from './files/writeSheet';
import { planSheet } from './items/exportItems';
import { masterSheet } from './shapes/exportMaster';

const SHAPES: Record<'items' | 'people', typeof planSheet> = { items: planSheet, people: masterSheet };

/** Takes a sheet's rows or, since a large plan's are slow to word, what to make them from. */
export default function exportSheet(
  content: OutgoingSheet | { ofPlan: Parameters<typeof planSheet>; shape: keyof typeof SHAPES },
  format: SheetFormat,
): Promise<SheetFile> {
  return writeSheet('ofPlan' in content ? SHAPES[content.shape](...content.ofPlan) : content, format);
}
