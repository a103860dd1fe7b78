import { readDate } from '@crew-travel/contract/time/typedDate';
import { findCircuit } from '@crew-travel/contract/venues/circuits';
import type { Layout } from '../importer/columns';

const isDate = (text: string): boolean => Object.values(readDate(text, '2000-01-01')).some(Boolean);
const isWords = (text: string): boolean => /\p{L}{3}/u.test(text);

const columns = {
  venue: {
    label: 'Venue',
    headings: 'venue circuit track racetrack location place city where',
    looksLike: (text: string): boolean => findCircuit(text) !== undefined,
  },
  startDate: {
    label: 'First day',
    headings: 'firstday from start startdate datefrom starts dates date when',
    looksLike: isDate,
  },
  endDate: {
    label: 'Last day',
    headings: 'lastday to end enddate dateto ends until finish',
    looksLike: isDate,
  },
  name: {
    label: 'Name',
    headings: 'event? eventname name grandprix gp meeting title race? weekend? round?',
    fits: isWords,
    looksLike: isWords,
  },
  timezone: { label: 'Time zone', headings: 'timezone zone tz' },
  country: { label: 'Country', headings: 'country nation' },
};

export type SeasonColumn = keyof typeof columns;

export const SEASON_LAYOUT: Layout<SeasonColumn> = { columns, needs: [['name', 'venue'], ['startDate']] };
