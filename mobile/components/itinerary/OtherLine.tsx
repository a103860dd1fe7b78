import { overAt } from '@crew-travel/contract/journey/nextUp';
import { offsetLabel, toInstant } from '@crew-travel/contract/time/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Tappable } from '@/components/core';
import { EDGE_NAMES } from '@/lib/itinerary/itemWords';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { dayClockText } from '@/lib/time/formats';
import { measure, space, usePalette } from '@/theme';
import { countdownText } from './countdownText';

interface Props {
  line: PlanLine;
  nowMs: number;
  onOpen(line: PlanLine): void;
}

const clockWithOffset = (instant: string, zone: string) =>
  `${dayClockText(instant, zone)} (${offsetLabel(instant, zone)})`;

/** When it starts or, once it has, when it ends. */
function whenText(line: PlanLine, isAhead: boolean, nowMs: number): string | null {
  if (isAhead) return `${clockWithOffset(line.dueAt, line.startZone)}, ${countdownText(line, nowMs)}`;
  if (isCalledOff(line)) return 'Cancelled';
  if (!line.endAt || line.type === 'hotel') return null;
  const end = clockWithOffset(toInstant(overAt(line)), line.endZone ?? line.startZone);
  return `${EDGE_NAMES[line.type].end} ${end}`;
}

/** The foot of the Next up card: what is under way while the next start leads, or the other way round. */
export function OtherLine({ line, nowMs, onOpen }: Props): ReactElement {
  const palette = usePalette();
  const isAhead = Date.parse(line.dueAt) > nowMs;
  const when = whenText(line, isAhead, nowMs);
  return (
    <Tappable onPress={() => onOpen(line)} style={[styles.line, { borderColor: palette.quiet }]}>
      <AppText variant="label" tone="onHeroQuiet">
        {isAhead ? 'Next up' : 'Now'}
      </AppText>
      <AppText variant="noteStrong" tone="onHero" style={styles.words}>
        {line.title}
        {when && (
          <AppText variant="note" tone="onHeroQuiet">
            {`\n${when}`}
          </AppText>
        )}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: measure.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: 2,
    marginBottom: -space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
