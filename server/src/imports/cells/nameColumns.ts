import type { Place } from '../importer/questions';
import type { TableRow } from '../importer/table';

export const NAME_COLUMNS = {
  firstName: {
    label: 'First name',
    headings: 'firstname first givenname forename guestfirstname vorname prenom',
  },
  lastName: { label: 'Last name', headings: 'lastname last surname familyname guestlastname nachname' },
};

/** A row's name, whether it is in one column or two. "Name" beside "Surname" holds the first name. */
export function nameIn(row: TableRow<'name' | 'firstName' | 'lastName'>): Place {
  const [whole, first, last] = [row.place('name'), row.text('firstName'), row.text('lastName')];
  if (whole.value && whole.value.includes(first) && whole.value.includes(last)) return whole;
  const value = `${first || whole.value} ${last || (first && whole.value)}`.trim();
  return { ...(whole.cell ? whole : row.place('lastName')), value };
}
