import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { clocksOf, startQualifier } from '@/lib/itinerary/clocks';
import { flightBadge } from '@/lib/itinerary/flightBadge';
import { dotted } from '@/lib/itinerary/itemWords';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { clockText, dateText, dayClockText } from '@/lib/time/formats';
import { dateAt, DAY_MS } from '@crew-travel/contract/time/time';
import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { textStyles } from './textStyles';

/** Further off than this, a weekday alone could be taken for the wrong week. */
const WEEKDAY_IS_ENOUGH_MS = 5 * DAY_MS;

interface Figure {
  value: string;
  caption: string;
  struck?: boolean;
}

function timesOf(line: PlanLine, nowMs: number): Figure[] {
  const { start } = clocksOf(line, line.weekendZone);
  const isNear = Date.parse(line.dueAt) - nowMs < WEEKDAY_IS_ENOUGH_MS;
  const qualifier = startQualifier(line);
  return start.map(({ instant, zone, caption }) => {
    if (start.length > 1) return { value: dayClockText(instant, zone), caption };
    const day = (isNear ? weekdayInWords : dateText)(dateAt(instant, zone));
    return {
      value: `${qualifier ? `${qualifier} ` : ''}${clockText(instant, zone)}`,
      caption: dotted(day, caption),
    };
  });
}

function detailsOf(line: PlanLine, nowMs: number): Figure[] {
  const details = [
    { value: flightBadge(line, nowMs).gate, caption: 'Gate' },
    { value: line.seat, caption: 'Seat' },
    { value: line.stay?.roomNumber, caption: 'Room' },
  ];
  return details.flatMap(({ value, caption }) => (value ? [{ value, caption }] : []));
}

function drawn({ value, caption, struck }: Figure): ReactElement {
  return (
    <View key={caption} accessible style={styles.figure}>
      <AppText variant="figure" tone={struck ? 'onHeroQuiet' : 'onHero'} style={struck && textStyles.struck}>
        {value}
      </AppText>
      <AppText variant="label" tone="onHeroQuiet" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

/** The time, then the gate, seat or room. Two clocks keep a row to themselves, so a gate is never read with the wrong one. */
export function HeroFigures({ line, nowMs }: { line: PlanLine; nowMs: number }): ReactElement {
  const struck = isCalledOff(line);
  const times = timesOf(line, nowMs).map((time) => drawn({ ...time, struck }));
  return (
    <>
      {times.length > 1 ? <View style={styles.clocks}>{times}</View> : times}
      {!struck && detailsOf(line, nowMs).map(drawn)}
    </>
  );
}

const styles = StyleSheet.create({
  clocks: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, rowGap: 10 },
  figure: { maxWidth: '100%' },
  caption: { letterSpacing: 0 },
});
