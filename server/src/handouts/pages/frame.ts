import { html, raw } from 'hono/html';
import { dotted } from '@crew-travel/contract/text/dotted';
import { stampInWords, type Edition } from '../edition';
import { PAGE_NUMBERS, STYLES } from './styles';

/** The `html` tag escapes every string that is put into it. */
export type Markup = ReturnType<typeof html>;

/** A whole document. `wall` is printed large, and `loose` pages are handed out singly, so they have no numbers. */
export function documentOf(
  title: string,
  kind: 'link' | 'paper' | 'wall' | 'loose',
  content: Markup | Markup[],
): string {
  // prettier-ignore
  const style = html`<style>${raw(kind === 'loose' ? STYLES : STYLES + PAGE_NUMBERS)}</style>`;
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

export function headingRow(names: string[]): Markup {
  return html`<tr class="headings">
    ${names.map((name) => html`<th scope="col" class="label">${name}</th>`)}
  </tr>`;
}
