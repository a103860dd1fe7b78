import { dialLink } from '@crew-travel/contract/text/phone';
import { html } from 'hono/html';
import { dutyInWords, stampInWords, weekendInWords, type Edition } from '../edition';
import type { Itinerary } from '../itinerary';
import type { Line } from '../lines';
import { dayInWords, dayTables, factsOf, titleOf } from './dayTables';
import { accented, documentOf, sheetOf, type Markup } from './frame';

/** What Got it would acknowledge. A restore changes the epoch, after which a revision's number means another plan. */
export interface News {
  revision: number;
  epoch: string;
  /** Empty for a plan that is all new to them. */
  changes: string[];
}

export interface LinkView extends Itinerary {
  edition: Edition;
  name: string;
  inParty: boolean;
  news: News | null;
  next: Line | null;
}

const SMALL_PRINT =
  'All times are local. This page sends no alerts, so open it again for the latest. For references, notes and your room, ask the travel office.';

function gotItForm({ revision, epoch, changes }: News): Markup {
  return html`<form method="post" class="notice on-screen">
    ${
      changes.length > 0
        ? html`<h2>Your plan has changed</h2>
            <ul>
              ${changes.map((words) => html`<li>${words}</li>`)}
            </ul>`
        : html`<p>Read your plan below, then tell the travel office that you have it.</p>`
    }
    <input type="hidden" name="revision" value="${revision}" />
    <input type="hidden" name="epoch" value="${epoch}" />
    <button class="button">Got it</button>
  </form>`;
}

function nextUpCard(line: Line): Markup {
  return html`<section class="next on-screen ${line.isLost && 'lost'}">
    <h2 class="label">Next up · ${dayInWords(line.date)}</h2>
    <p class="clock"><time>${line.clock}</time> <small>${line.clockNotes.join(', ')}</small></p>
    ${titleOf(line)} ${factsOf(line)}
  </section>`;
}

/** Its title names nobody, since a chat's preview of the link shows it. */
export function linkPage({ edition, name, inParty, days, cars, news, next }: LinkView): string {
  const { dutyPhone } = edition.weekend;
  const thanks =
    days.length > 0 &&
    html`<p class="notice done on-screen">The travel office knows that you have this plan.</p>`;
  const content = html`${news ? gotItForm(news) : thanks} ${next && nextUpCard(next)}
    ${dayTables(days, 'phone')}
    <footer>
      ${inParty && dutyPhone && html`<a class="button" href="${dialLink(dutyPhone)}">${dutyInWords(edition)}</a>`}
      <p class="note">${SMALL_PRINT}</p>
      <p class="note on-screen">${stampInWords(edition)}</p>
    </footer>`;
  return documentOf(
    'Your itinerary',
    'link',
    sheetOf(edition, { name, about: [weekendInWords(edition), ...cars] }, content),
  );
}

export function endedLinkPage(
  cause = 'The trip is over, or the link was replaced, revoked or cut short.',
): string {
  const title = 'This link has ended';
  return documentOf(
    title,
    'link',
    html`<h1>${accented(title)}</h1>
      <p class="quiet">${cause} Ask your travel office for a new one.</p>`,
  );
}
