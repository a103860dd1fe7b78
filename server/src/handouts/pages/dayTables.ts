import { writeDate } from '@crew-travel/contract/time/dateWords';
import { dotted } from '@crew-travel/contract/text/dotted';
import { html } from 'hono/html';
import { type Day, type Line } from '../lines';
import { headingRow, type Markup } from './frame';

export const dayInWords = (date: string): string => writeDate(date, { weekday: true, long: true });

export const titleOf = ({ title, flag }: Line): Markup =>
  html`<p class="title"><span>${title}</span> ${flag && html`<span class="flag">${flag}</span>`}</p>`;

export const factsOf = ({ facts }: Line): Markup[] => facts.map((fact) => html`<p class="note">${fact}</p>`);

const COLUMNS = {
  Title: titleOf,
  What: (line: Line) => [titleOf(line), ...factsOf(line)],
  Details: (line: Line) => [...factsOf(line), html`<p class="code">${dotted(...line.aside)}</p>`],
  Who: ({ aside }: Line) => aside.map((name) => html`<span class="name">${name}</span> `),
};

/** What follows the time. One person's items take a line each where they can, so that a weekend fits a page. */
const LAYOUTS = { phone: ['What'], personal: ['Title', 'Details'], shared: ['What', 'Who'] } as const;

/** A table for each day, whose head is repeated where the day runs on to another page. */
export function dayTables(days: Day[], layout: keyof typeof LAYOUTS): Markup[] {
  if (days.length === 0) return [html`<p class="rows">Nothing is planned.</p>`];
  const columns = LAYOUTS[layout];
  const rowOf = (line: Line): Markup =>
    html`<tr class="${line.isLost ? 'lost' : ''}">
      <th scope="row" class="clock">
        <time>${line.clock}</time> ${line.clockNotes.map((words) => html`<small>${words}</small>`)}
      </th>
      ${columns.map((column) => html`<td>${COLUMNS[column](line)}</td>`)}
    </tr>`;
  return days.map(
    ({ date, lines }) =>
      html`<table class="rows">
        <colgroup>
          ${['Time', ...columns].map((column) => html`<col class="${column.toLowerCase()}" />`)}
        </colgroup>
        <thead>
          <tr>
            <th colspan="${columns.length + 1}"><h2>${dayInWords(date)}</h2></th>
          </tr>
          ${layout === 'shared' && headingRow(['Time', ...columns])}
        </thead>
        <tbody>
          ${lines.map(rowOf)}
        </tbody>
      </table>`,
  );
}
