import type { Naming } from '../cells/peopleCell';
import type { ImportContext } from '../importer/planImport';
import type { TableRow } from '../importer/table';
import type { ItemColumn } from './layout';

/** A sheet as rows of items. One of another shape is turned into this, and says what its shape implies. */
export interface ItemSheet extends ImportContext<ItemColumn> {
  /** Who is on a row, where no cell lists them. */
  namingOf?: (row: TableRow<ItemColumn>) => Naming | null;
  /** An empty date is the one above it. */
  datesRunDown?: boolean;
  /** It gives every flight that these people have from sheets of this form. */
  speaksFor?: { userIds: Set<string>; form: string };
}
