import type { Person } from '@crew-travel/contract/people/people';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { byStart } from '@crew-travel/contract/plan/planRecords';
import { peopleWriter } from '../cells/peopleCell';
import type { OutgoingSheet } from '../files/writeSheet';
import { valuesOf } from './itemValues';
import { clockWords, fieldWords } from './itemWords';
import { ITEM_LAYOUT, type ItemColumn } from './layout';

const COLUMNS = Object.keys(ITEM_LAYOUT.columns) as ItemColumn[];

/** `version` is the weekend's latest change, by which a later import tells the sheet's edits from the app's. */
export function planSheet({ weekend, items }: Plan, team: Person[], version: number): OutgoingSheet {
  const nameOf = peopleWriter(team);
  const rows = items.toSorted(byStart).map((item) => {
    const values = valuesOf(item, weekend.timezone);
    return COLUMNS.map((column) => {
      if (column === 'id') return item.id;
      if (column === 'version') return String(version);
      if (column === 'date' || column === 'endDate')
        return values[column === 'date' ? 'start' : 'end'].slice(0, 10);
      if (column === 'start' || column === 'end') return clockWords(values[column]);
      return fieldWords(column, values[column], nameOf);
    });
  });
  const headings = COLUMNS.map((column) => ITEM_LAYOUT.columns[column].label);
  return { name: `${weekend.name} plan`, tab: 'Plan', rows: [headings, ...rows] };
}
