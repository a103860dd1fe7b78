import { writeDate } from '@crew-travel/contract/time/dateWords';
import { html, raw } from 'hono/html';
import { stampInWords, type Edition } from '../edition';
import { dotted, type Day, type Line } from '../lines';
import { STYLES } from './styles';

/** The `html` tag escapes every string that is put into it. */
export type Markup = ReturnType<typeof html>;

/** A whole document. `wall` is printed large. */
export function documentOf(
  title: string,
  kind: 'link' | 'paper' | 'wall',
  content: Markup | Markup[],
): string {
  // prettier-ignore
  const style = html`<style>${raw(STYLES)}</style>`;
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex, nofollow" />
          <meta name="referrer" content="no-referrer" />
          <title>${title}</title>
          ${style}
        </head>
        <body class="${kind}">
          <main>${content}</main>
        </body>
      </html>`,
  );
}

/** One of our own titles, with its last word in the serif. */
export function accented(title: string): Markup {
  const lastWord = title.lastIndexOf(' ') + 1;
  return html`${title.slice(0, lastWord)}<i>${title.slice(lastWord)}</i>`;
}

interface SheetHead {
  /** Stands at the top of each of its pages. */
  name: string;
  title?: Markup;
  about: string[];
}

/** Starts a page. It is a table, because browsers repeat only a table's head on every page. */
export function sheetOf(
  edition: Edition,
  { name, title, about }: SheetHead,
  content: Markup | Markup[],
): Markup {
  const owner = dotted(edition.teamName, edition.weekend.name);
  return html`<table class="sheet" role="presentation">
    <thead>
      <tr>
        <td>
          <div class="running label">
            <span>${owner}<span class="on-paper"> · ${name}</span></span>
            <span class="stamp">${stampInWords(edition)}</span>
          </div>
        </td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>
          <h1>${title ?? name}</h1>
          ${about.map((line) => html`<p class="quiet">${line}</p>`)} ${content}
        </td>
      </tr>
    </tbody>
  </table>`;
}

type Aside = 'Booking' | 'Who';

function rowOf({ clock, clockNotes, title, flag, isLost, facts, aside }: Line, asideClass?: string): Markup {
  return html`<tr class="${isLost ? 'lost' : ''}">
    <th scope="row" class="clock">
      <time>${clock}</time> ${clockNotes.map((words) => html`<small>${words}</small>`)}
    </th>
    <td>
      <p class="title"><span>${title}</span> ${flag && html`<span class="flag">${flag}</span>`}</p>
      ${facts.map((fact) => html`<p class="note">${fact}</p>`)}
    </td>
    ${asideClass && html`<td class="${asideClass}">${aside.map((words) => html`<p>${words}</p>`)}</td>`}
  </tr>`;
}

export const dayInWords = (date: string): string => writeDate(date, { weekday: true, long: true });

/** A table for each day, whose head is repeated where the day runs on to another page. */
export function dayTables(days: Day[], aside?: Aside): Markup[] {
  if (days.length === 0) return [html`<p class="rows">Nothing is planned.</p>`];
  const asideClass = aside?.toLowerCase();
  // One person's columns explain themselves, and their page is short of room.
  const headings =
    aside === 'Who' &&
    ['Time', 'What', aside].map((name) => html`<th scope="col" class="label">${name}</th>`);
  return days.map(
    ({ date, lines }) =>
      html`<table class="rows">
        <colgroup>
          <col class="time" />
          <col />
          ${asideClass && html`<col class="${asideClass}" />`}
        </colgroup>
        <thead>
          <tr>
            <th colspan="${aside ? 3 : 2}"><h2>${dayInWords(date)}</h2></th>
          </tr>
          ${
            headings &&
            html`<tr class="headings">
              ${headings}
            </tr>`
          }
        </thead>
        <tbody>
          ${lines.map((line) => rowOf(line, asideClass))}
        </tbody>
      </table>`,
  );
}
