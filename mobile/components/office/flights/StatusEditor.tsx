import type { FlightStatus, StatusByHand } from '@crew-travel/contract/flights/flightStatus';
import type { Moment, PlanItem } from '@crew-travel/contract/plan/plan';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { useEffect, type ReactElement } from 'react';
import { ActionButton, ChoiceField, Cluster, CodeField, Note, Notice, TimeField } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { useOfficeAction } from '@/hooks/api/useWrite';
import { useOutsideServices } from '@/hooks/api/useWeekends';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { travelPaths } from '@/lib/api/travelPaths';
import { showToast } from '@/lib/feedback/toast';
import { instantAtClock, statusFormOf, statusToSend } from '@/lib/flights/statusForm';
import { instantText } from '@/lib/time/formats';
import { travelKeys } from '@/lib/query/travelKeys';

const STATES = [
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'onTime', label: 'On time' },
  { value: 'delayed', label: 'Delayed' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

const DAYS = ['Under a day', '1 day', '2 days'].map((label, days) => ({ value: String(days), label }));

interface Props {
  weekendId: string;
  item: PlanItem;
  status: FlightStatus | undefined;
}

export function StatusEditor({ weekendId, item, status }: Props): ReactElement {
  const standing = statusFormOf(item, status);
  const form = useCheckedForm(standing);
  const { values, dirty, busy, reset } = form;
  const { write } = useOfficeAction(travelKeys.plan(weekendId), travelKeys.findings(weekendId));
  useUnsavedGuard(dirty);
  // Until something is typed, the form follows the flight.
  useEffect(() => {
    if (!dirty && !sameValue(values, standing)) reset(standing);
  });

  async function send(byHand: StatusByHand | null): Promise<void> {
    const path = travelPaths.plan.flightStatus(weekendId, item.id);
    await write((api) => (byHand ? api.put(path, byHand) : api.delete(path)));
    reset(values);
    showToast(byHand ? 'Status saved' : 'Status cleared');
  }
  const save = (): Promise<boolean> => form.submit((typed) => statusToSend(item, typed), send);
  const clear = (): Promise<boolean> => form.submit(() => null, send);
  const hasSource = useOutsideServices().data?.flightSource === true && item.flightIata !== null;

  const timeField = (field: 'departureEstimated' | 'arrivalEstimated', label: string, planned: Moment) => {
    const instant = instantAtClock(values[field], planned, values.daysLater);
    return (
      <TimeField
        label={label}
        hint={instant ? instantText(instant, planned.zone) : 'The airport’s time, if known'}
        {...form.choice(field)}
      />
    );
  };

  return (
    <>
      <ChoiceField label="Status" options={STATES} {...form.choice('status')} />
      {values.status === 'delayed' && (
        <>
          <FieldPair>
            {timeField('departureEstimated', 'New departure', item.start)}
            {item.end && timeField('arrivalEstimated', 'New arrival', item.end)}
          </FieldPair>
          <ChoiceField
            label="Late by"
            options={DAYS}
            value={String(values.daysLater)}
            onChange={(days) => form.change({ daysLater: Number(days) })}
          />
        </>
      )}
      {values.status !== 'cancelled' && (
        <CodeField label="Gate" maxLength={12} {...form.text('departureGate')} />
      )}
      <Note>
        Those aboard see it at once, and are notified of a delay, a cancellation or a new gate.
        {hasSource ? ' It outranks the flight source until you clear it.' : ''}
      </Note>
      {form.problem && <Notice tone="red" message={form.problem} />}
      <Cluster>
        <ActionButton label="Save status" busy={busy} grow onPress={save} />
        {status?.setByOffice && (
          <ActionButton
            kind="secondary"
            label={hasSource ? 'Clear and follow the source' : 'Clear status'}
            disabled={busy}
            onPress={clear}
          />
        )}
      </Cluster>
    </>
  );
}
