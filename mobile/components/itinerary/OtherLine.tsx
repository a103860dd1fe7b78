import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Tappable } from '@/components/core';
import { offsetLabel } from '@crew-travel/contract/time';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { dayClockText } from '@/lib/time/formats';
import { measure, space, usePalette } from '@/theme';
import { countdownText } from './countdownText';

interface Props {
  line: PlanLine;
  nowMs: number;
  onOpen(line: PlanLine): void;
}

/** The foot of the Next up card: what is under way while the next start leads, or the other way round. */
export function OtherLine({ line, nowMs, onOpen }: Props): ReactElement {
  const palette = usePalette();
  const { dueAt, startZone } = line;
  const isAhead = Date.parse(dueAt) > nowMs;
  return (
    <Tappable onPress={() => onOpen(line)} style={[styles.line, { borderColor: palette.quiet }]}>
      <AppText variant="label" tone="onHeroQuiet">
        {isAhead ? 'Next up' : 'Now'}
      </AppText>
      <AppText variant="noteStrong" tone="onHero" style={styles.words}>
        {line.title}
        {isAhead && (
          <AppText variant="note" tone="onHeroQuiet">
            {`\n${dayClockText(dueAt, startZone)} (${offsetLabel(dueAt, startZone)}), ${countdownText(line, nowMs)}`}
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
