import type { TicketToReissue } from '@crew-travel/contract/plan/planSwap';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, SectionHeading, ToolButton } from '@/components/core';
import { copy } from '@/lib/itinerary/reachOut';
import { instantText } from '@/lib/time/formats';

interface Props {
  tickets: TicketToReissue[];
  /** "Ilka Varga to Imre Varga", which heads the copied list. */
  handover: string;
}

function factsOf({ item, seat, bookingRef }: TicketToReissue): string {
  const facts = [
    item.flightIata,
    instantText(item.start.at, item.start.zone),
    seat && `seat ${seat}`,
    bookingRef,
  ];
  return dotted(...facts);
}

export function TicketsToReissue({ tickets, handover }: Props): ReactElement | null {
  if (tickets.length === 0) return null;
  const lines = [
    `Reissue from ${handover}:`,
    ...tickets.map((ticket) => `${ticket.item.title} · ${factsOf(ticket)}`),
  ];
  return (
    <>
      <SectionHeading
        small
        title="Tickets to reissue"
        trailing={<ToolButton icon="copy" label="Copy list" onPress={() => copy(lines.join('\n'), 'List')} />}
      />
      <RowGroup>
        {tickets.map((ticket) => (
          <ListRow key={ticket.item.id} icon="airplane" title={ticket.item.title} detail={factsOf(ticket)} />
        ))}
      </RowGroup>
    </>
  );
}
