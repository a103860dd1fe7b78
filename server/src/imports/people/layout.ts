import { NAME_COLUMNS } from '../cells/nameColumns';
import type { Layout } from '../importer/columns';

const matching = (pattern: RegExp) => (text: string) => pattern.test(text);

const columns = {
  name: {
    label: 'Name',
    headings: 'name fullname displayname person crewmember member employee who',
    looksLike: matching(/^[^\d@]+ [^\d@]+$/),
  },
  ...NAME_COLUMNS,
  email: { label: 'Email', headings: 'email emailaddress workemail mail', looksLike: matching(/@/) },
  groups: { label: 'Groups', headings: 'groups group department dept section', repeats: true },
  phone: {
    label: 'Phone',
    headings: 'phone mobile phonenumber mobilenumber mobilephone phoneno telephone tel cell',
    looksLike: matching(/^[+(\d][\d ()-]{6}/),
  },
  role: { label: 'Role', headings: 'role approle access' },
};

export type PersonColumn = keyof typeof columns;

export const PEOPLE_LAYOUT: Layout<PersonColumn> = { columns, needs: [['name', 'lastName']] };
