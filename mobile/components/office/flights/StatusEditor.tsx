import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import type { Moment, PlanItem } from '@crew-travel/contract/plan/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, AppText, ChoiceField, Cluster, Notice, TextField, TimeField } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { useStatusForm } from '@/hooks/notifications/useStatusForm';
import { useOutsideServices } from '@/hooks/api/useOfficeWeekends';
import { instantAtClock } from '@/lib/flights/statusForm';
import { instantText } from '@/lib/time/formats';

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
  const { form, errors, failure, busy, edit, save, clear } = useStatusForm(weekendId, item, status);
  const hasSource = useOutsideServices().data?.flightSource === true && item.flightIata !== null;

  const timeField = (field: 'departureEstimated' | 'arrivalEstimated', label: string, planned: Moment) => {
    const instant = instantAtClock(form[field], planned, form.daysLater);
    return (
      <TimeField
        label={label}
        value={form[field]}
        error={errors[field]}
        hint={instant ? instantText(instant, planned.zone) : 'The airport’s time, if known'}
        onChange={(clock) => edit({ [field]: clock })}
      />
    );
  };

  return (
    <>
      <ChoiceField
        label="Status"
        options={STATES}
        value={form.status}
        error={errors.status}
        onChange={(state) => edit({ status: state })}
      />
      {form.status === 'delayed' && (
        <>
          <FieldPair>
            {timeField('departureEstimated', 'New departure', item.start)}
            {item.end && timeField('arrivalEstimated', 'New arrival', item.end)}
          </FieldPair>
          <ChoiceField
            label="Late by"
            options={DAYS}
            value={String(form.daysLater)}
            onChange={(days) => edit({ daysLater: Number(days) })}
          />
        </>
      )}
      {form.status !== 'cancelled' && (
        <TextField
          mono
          label="Gate"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={12}
          value={form.departureGate}
          error={errors.departureGate}
          onChangeText={(departureGate) => edit({ departureGate })}
        />
      )}
      <AppText variant="note" tone="quiet">
        Those aboard see it at once, and are notified of a delay, a cancellation or a new gate.
        {hasSource ? ' It outranks the flight source until you clear it.' : ''}
      </AppText>
      {failure ? <Notice tone="red" message={failure} /> : null}
      <Cluster>
        <ActionButton label="Save status" busy={busy} style={styles.main} onPress={save} />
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

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
