import type { TicketToReissue } from '@crew-travel/contract/plan/planSwap';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, FigureStrip, Notice, Segmented, TimeField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { refuseFields } from '@/lib/forms/faults';
import type { OfficeView } from '@/lib/office/officeView';
import { readSwap, type SwapChoices, type SwapReading } from '@/lib/office/swapReading';
import { SwapNextDoor } from './SwapNextDoor';
import { TicketsToReissue } from './TicketsToReissue';

const SPANS = [
  { value: 'whole', label: 'The whole weekend' },
  { value: 'since', label: 'From a time on' },
] as const;

interface Props {
  office: OfficeView;
  initial: Pick<SwapChoices, 'leaverId' | 'substituteId'>;
}

export function SwapForm({ office, initial }: Props): ReactElement {
  const { plan, people, nameOf, drafting, partyIds: party } = office;
  const navigation = useNavigation();
  const { submit, busy } = usePlanWriter(plan.weekend.id);
  const form = useCheckedForm<SwapChoices>(
    {
      ...initial,
      span: 'whole',
      date: plan.weekend.startDate,
      clock: '00:00',
    },
    ['since'],
  );
  const { values: choices, errors } = form;
  const [doneTickets, setDoneTickets] = useState<TicketToReissue[]>();
  // The swap that was sent. If its answer is lost, the plan may change under the form, and the tickets with it.
  const [sent, setSent] = useState<SwapReading['outcome']>();
  const choose = (part: Partial<SwapChoices>): void => {
    form.change(part);
    setSent(undefined);
    setDoneTickets(undefined);
  };
  const { leaverId, substituteId, span, date, clock } = choices;
  const reading = readSwap(plan, choices);
  const outcome = sent && !reading.outcome?.operations.length ? sent : reading.outcome;

  const handover = `${nameOf(leaverId ?? '')} to ${nameOf(substituteId ?? '')}`;
  const counted = (kind: string): number =>
    outcome?.operations.filter((operation) => operation.kind === kind).length ?? 0;

  const swap = (): Promise<boolean> =>
    form.submit(
      (chosen) => outcome ?? refuseFields(readSwap(plan, chosen).errors),
      async ({ operations, tickets }) => {
        setSent(outcome);
        if (await submit({ summary: 'Swapped a person', operations })) setDoneTickets(tickets);
      },
    );

  // After a conflict, some of it may still be the leaver's.
  if (doneTickets && !reading.outcome) {
    return (
      <>
        <Notice tone="green" message={`Handed over from ${handover}${drafting ? ', in your draft' : ''}.`} />
        <TicketsToReissue tickets={doneTickets} handover={handover} />
        {leaverId && (
          <SwapNextDoor
            weekend={plan.weekend}
            leaverId={leaverId}
            leaverName={nameOf(leaverId)}
            substituteId={substituteId}
          />
        )}
        <ActionButton label="Done" onPress={() => navigation.goBack()} />
      </>
    );
  }
  return (
    <>
      <PeopleField
        single
        label="Who drops out"
        people={people.filter(({ id }) => party.has(id) || id === leaverId)}
        partyIds={party}
        value={leaverId ? [leaverId] : []}
        onChange={([id]) => choose({ leaverId: id })}
        error={errors.leaverId}
      />
      <PeopleField
        single
        canAdd
        label="Who takes over"
        people={people.filter(({ id }) => id !== leaverId)}
        value={substituteId ? [substituteId] : []}
        onChange={([id]) => choose({ substituteId: id })}
        error={errors.substituteId}
        hint={
          substituteId && party.has(substituteId)
            ? 'They are travelling already, and keep their own items too.'
            : undefined
        }
      />
      <Segmented
        label="For how long"
        options={SPANS}
        value={span}
        onChange={(value) => choose({ span: value })}
      />
      {span === 'since' && (
        <FieldPair ratio={1.5}>
          <DateField
            label="From"
            value={date}
            onChange={(value) => choose({ date: value })}
            near={plan.weekend.startDate}
            error={errors.since}
          />
          <TimeField label="Weekend time" value={clock} onChange={(value) => choose({ clock: value })} />
        </FieldPair>
      )}
      {outcome && (
        <>
          <FigureStrip
            figures={[
              { label: 'Items', value: counted('item') },
              { label: 'Rooms', value: counted('room') },
              ...(plan.vehicles.length > 0 ? [{ label: 'Cars', value: counted('vehicle') }] : []),
              { label: 'Tickets', value: outcome.tickets.length },
            ]}
          />
          <TicketsToReissue tickets={outcome.tickets} handover={handover} />
        </>
      )}
      <ActionButton label={drafting ? 'Add the swap to the draft' : 'Swap'} busy={busy} onPress={swap} />
    </>
  );
}
