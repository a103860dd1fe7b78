import { durationInWords } from '@crew-travel/contract/time/durations';
import { isRealDate, offsetLabel } from '@crew-travel/contract/time/time';
import { readTypedTime } from '@crew-travel/contract/time/typedClock';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChoiceField, Cluster, FieldShell, Note, TimeField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { ZonePicker } from '@/components/office/fields/ZonePicker';
import {
  AIRPORT_OF,
  hasDetail,
  readEdge,
  withAirport,
  withStartDate,
  withZone,
  zoneOfEdge,
  type Edge,
  type TimeForm,
} from '@/lib/board/itemForm';
import { weekendClockInWords } from '@/lib/board/itemWords';
import { placeOfZone } from '@/lib/office/zoneChoices';
import { space } from '@/theme';
import { AirportField } from './AirportField';
import type { ItemFormState } from './itemFormState';

interface Props extends ItemFormState {
  edge: Edge;
  /** A day of the weekend, for the calendar and for a date typed without its year. */
  near: string;
  onSubmit: () => void;
}

/** One end of an item: its airport, date, time and zone. */
export function EdgeFields({ edge, near, onSubmit, form, change, context, errors }: Props): ReactElement {
  const [pickingZone, setPickingZone] = useState(false);
  const starts = edge === 'start';
  const name = form.type === 'flight' ? (starts ? 'Departure' : 'Arrival') : starts ? 'Start' : 'End';
  const airport = AIRPORT_OF[edge];
  const where = zoneOfEdge(form, edge, context);
  const { moment, twice } = readEdge(form, edge, context);
  const start = readEdge(form, 'start', context).moment;
  const day = [form[edge].date, form.start.date].find(isRealDate) ?? near;
  const at = moment?.at ?? `${day}T12:00:00Z`;
  const set = (part: Partial<TimeForm>): void =>
    change((old) => ({ ...old, [edge]: { ...old[edge], ...part } }));
  const pickZone = (zone: string | null): void => {
    change((old) => withZone(old, edge, zone));
    setPickingZone(false);
  };

  const weekendClock = moment && weekendClockInWords(moment, context.weekendZone);
  const remarks = [
    !starts &&
      start &&
      moment &&
      moment.at >= start.at &&
      durationInWords(Date.parse(moment.at) - Date.parse(start.at)),
    weekendClock && `${weekendClock} at the event`,
  ];
  const zoneWords = where
    ? `${placeOfZone(where.zone)}, ${offsetLabel(at, where.zone)}`
    : 'Choose the time zone';
  const timeError = errors[`${edge}At`];
  // A missing time is marked on its field. Other faults are sentences, and get the whole width.
  const hasTime = readTypedTime(form[edge].time) !== null;

  return (
    <View style={styles.edge}>
      {hasDetail(form, airport, context.original) && (
        <AirportField
          label={starts ? 'From airport' : 'To airport'}
          value={form[airport]}
          error={errors[airport]}
          onChange={(typed) => change((old) => withAirport(old, edge, typed))}
        />
      )}
      <View>
        <FieldPair ratio={1.9}>
          <DateField
            label={`${name} date`}
            value={form[edge].date}
            near={day}
            {...(!starts && { placeholder: 'Same day' })}
            error={errors[`${edge}Date`]}
            onSubmitEditing={onSubmit}
            onChange={(date) => (starts ? change((old) => withStartDate(old, date)) : set({ date }))}
          />
          <TimeField
            label={`${name} time`}
            value={form[edge].time}
            error={hasTime ? undefined : timeError}
            onSubmitEditing={onSubmit}
            onChange={(time) => set({ time })}
          />
        </FieldPair>
        {timeError && hasTime && twice.length === 0 && <FieldShell error={timeError} style={styles.error} />}
        {(starts || form.type === 'flight' || form.end.time !== '') && (
          <Cluster style={styles.zone}>
            <Chip
              icon="globe"
              label={zoneWords}
              accessibilityLabel={`${name} zone: ${zoneWords}`}
              onPress={() => setPickingZone(true)}
            />
            <Note>{dotted(...remarks)}</Note>
          </Cluster>
        )}
      </View>
      {where && twice.length > 0 && (
        <ChoiceField
          label={`The clocks go back, so ${form[edge].time} happens twice. Which one?`}
          value={moment?.at}
          error={timeError && (moment ? timeError : 'Choose one.')}
          options={twice.map((instant, index) => ({
            value: instant,
            label: `${index === 0 ? 'First' : 'Second'}, ${offsetLabel(instant, where.zone)}`,
          }))}
          onChange={(instant) => set({ instant })}
        />
      )}
      {pickingZone && (
        <ZonePicker
          title={`${name} zone`}
          at={at}
          automatic={{ label: 'The airport’s zone, or else the weekend’s', onPress: () => pickZone(null) }}
          onPick={pickZone}
          onClose={() => setPickingZone(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { gap: space.md },
  error: { marginTop: 6 },
  zone: { marginTop: space.xs, marginBottom: -space.xs, rowGap: 0 },
});
