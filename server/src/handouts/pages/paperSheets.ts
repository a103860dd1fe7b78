import { counted } from '@crew-travel/contract/text/counts';
import { dotted } from '@crew-travel/contract/text/dotted';
import { html } from 'hono/html';
import { dutyInWords, weekendInWords, type Edition } from '../edition';
import type { Itinerary } from '../itinerary';
import { type Day } from '../lines';
import type { Manifest } from '../manifest.task';
import { dayInWords, dayTables } from './dayTables';
import { accented, headingRow, sheetOf, type Markup } from './frame';

const smallPrint = (edition: Edition): string => dotted('All times are local', dutyInWords(edition));

export function itinerarySheet(edition: Edition, name: string, { days, cars }: Itinerary): Markup {
  return sheetOf(
    edition,
    { name, about: [dotted(weekendInWords(edition), smallPrint(edition)), ...cars] },
    dayTables(days, 'personal'),
  );
}

export function scheduleSheet(
  edition: Edition,
  days: Day[],
  { group, date }: { group?: string; date?: string },
): Markup {
  const kind = date ? 'Day sheet' : 'Movement schedule';
  const when = date
    ? dotted(edition.weekend.venue, days[0]?.date !== date && dayInWords(date))
    : weekendInWords(edition);
  const about = [dotted(group ?? 'Everyone', when), smallPrint(edition)];
  return sheetOf(
    edition,
    { name: dotted(kind, group), title: accented(kind), about },
    dayTables(days, 'shared'),
  );
}

export function manifestSheet(edition: Edition, { title, facts, headings, rows }: Manifest): Markup {
  const classOf = (column: number): string => ['title', 'quiet'][column] ?? 'code';
  return sheetOf(
    edition,
    {
      name: dotted('Manifest', title),
      title: html`${title} <i>manifest</i>`,
      about: [dotted(facts[0], counted(rows.length, 'passenger')), dotted(...facts.slice(1))],
    },
    html`<table class="rows">
      <colgroup>
        <col class="narrow" />
        <col class="name" />
        <col span="${headings.length - 1}" />
        <col class="narrow" />
      </colgroup>
      <thead>
        ${headingRow(['No.', ...headings, 'Here'])}
      </thead>
      <tbody>
        ${rows.map(
          (cells, index) =>
            html`<tr>
              <td class="code quiet">${index + 1}</td>
              ${cells.map((cell, column) => html`<td class="${classOf(column)}">${cell}</td>`)}
              <td><span class="tick"></span></td>
            </tr>`,
        )}
      </tbody>
    </table>`,
  );
}
