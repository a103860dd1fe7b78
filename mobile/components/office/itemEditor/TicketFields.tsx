import type { Ticket } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Cluster, FieldShell, ToolButton } from '@/components/core';
import type { NameOf } from '@/lib/office/officeView';
import { space } from '@/theme';
import { TicketRow } from './TicketRow';
import type { ItemFormState } from './itemFormState';

const SHOWN_AT_ONCE = 6;

export function TicketFields({
  form,
  change,
  nameOf,
}: Pick<ItemFormState, 'form' | 'change'> & { nameOf: NameOf }): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const tickets = form.assigneeIds
    .map(
      (userId) =>
        form.tickets.find((ticket) => ticket.userId === userId) ?? { userId, seat: '', bookingRef: '' },
    )
    .sort((a, b) => nameOf(a.userId).localeCompare(nameOf(b.userId)));
  const references = new Set(tickets.map(({ bookingRef }) => bookingRef));
  const shared = references.size === 2 && references.has('') ? [...references].find(Boolean) : undefined;

  const setTicket = (ticket: Ticket): void =>
    change((old) => ({
      ...old,
      tickets: [...old.tickets.filter(({ userId }) => userId !== ticket.userId), ticket],
    }));
  const giveToAll = (bookingRef: string): void =>
    change((old) => ({ ...old, tickets: tickets.map((ticket) => ({ ...ticket, bookingRef })) }));

  return (
    <FieldShell label="Seats and references" hint="Each person sees only their own.">
      <View style={styles.rows}>
        {(expanded ? tickets : tickets.slice(0, SHOWN_AT_ONCE)).map((ticket) => (
          <TicketRow key={ticket.userId} {...ticket} name={nameOf(ticket.userId)} onChange={setTicket} />
        ))}
        {!expanded && tickets.length > SHOWN_AT_ONCE && (
          <ToolButton label={`Show all ${tickets.length}`} onPress={() => setExpanded(true)} />
        )}
        {shared && (
          <Cluster>
            <Chip icon="copy" label={`Use ${shared} for everyone`} onPress={() => giveToAll(shared)} />
          </Cluster>
        )}
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
