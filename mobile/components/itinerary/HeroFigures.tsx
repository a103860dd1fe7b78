import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { clocksOf, startQualifier } from '@/lib/itinerary/clocks';
import { flightBadge } from '@/lib/itinerary/flightBadge';
import { dotted } from '@/lib/itinerary/itemWords';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { clockText, dateText, dayClockText, weekdayText } from '@/lib/time/formats';
import { dateAt, DAY_MS } from '@crew-travel/contract/time';

/** Further off than this, a weekday alone could be taken for the wrong week. */
const WEEKDAY_IS_ENOUGH_MS = 5 * DAY_MS;

function figuresOf(line: PlanLine, nowMs: number): { value: string; caption: string }[] {
  const { start } = clocksOf(line, line.weekendZone);
  const isNear = Date.parse(line.dueAt) - nowMs < WEEKDAY_IS_ENOUGH_MS;
  const qualifier = startQualifier(line);
  const times = start.map(({ instant, zone, caption }) => {
    if (start.length > 1) return { value: dayClockText(instant, zone), caption };
    const day = (isNear ? weekdayText : dateText)(dateAt(instant, zone));
    return {
      value: `${qualifier ? `${qualifier} ` : ''}${clockText(instant, zone)}`,
      caption: dotted(day, caption),
    };
  });
  const details = [
    { value: flightBadge(line, nowMs).gate, caption: 'Gate' },
    { value: line.seat, caption: 'Seat' },
    { value: line.stay?.roomNumber, caption: 'Room' },
  ];
  return [...times, ...details.flatMap(({ value, caption }) => (value ? [{ value, caption }] : []))];
}

/** The time, on both clocks where they differ, and then the gate, seat or room. */
export function HeroFigures({ line, nowMs }: { line: PlanLine; nowMs: number }): ReactElement {
  return (
    <>
      {figuresOf(line, nowMs).map(({ value, caption }) => (
        <View key={caption} accessible style={styles.figure}>
          <AppText variant="figure" tone="onHero">
            {value}
          </AppText>
          <AppText variant="label" tone="onHeroQuiet" style={styles.caption}>
            {caption}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  caption: { letterSpacing: 0 },
});
