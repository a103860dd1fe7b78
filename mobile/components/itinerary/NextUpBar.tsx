import { canAttend } from '@crew-travel/contract/journey/nextUp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '@/components/core';
import { edgesOf } from '@/lib/itinerary/edges';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { measure, radius, space, usePalette, useTextScale } from '@/theme';
import { countdownText, stateText } from './countdownText';
import { textStyles } from './textStyles';
import { TYPE_ICONS } from './typeIcons';

/** It keeps to one line. The card has it all at any size. */
const MOST_SCALE = 1.5;
const MOST_SCALE_WITH_COUNTDOWN = 1.2;

interface Props {
  line: PlanLine;
  nowMs: number;
  onPress(): void;
}

/** What the Next up card shrinks to. */
export function NextUpBar({ line, nowMs, onPress }: Props): ReactElement {
  const palette = usePalette();
  const hasRoom = useTextScale() <= MOST_SCALE_WITH_COUNTDOWN;
  const { clock, offset } = edgesOf(line).start;
  const countdown = countdownText(line, nowMs, 'brief');
  const isTroubled = line.step.trouble !== null || line.flightStatus?.status === 'delayed';
  const text = { tone: 'onHero', numberOfLines: 1, maxFontSizeMultiplier: MOST_SCALE } as const;
  return (
    <View testID="next-up" role="region" aria-label="What is next" style={styles.pin}>
      <View style={[styles.ground, { backgroundColor: palette.page }]} />
      <Tappable
        aria-label={`${stateText(line, nowMs)}: ${clock} ${offset}, ${line.title}, ${countdown}`}
        onPress={onPress}
        style={[styles.bar, { backgroundColor: palette.hero, borderColor: palette.edge }]}
      >
        <Icon name={TYPE_ICONS[line.type]} size={15} tone="onHeroQuiet" />
        <AppText
          {...text}
          variant="mono"
          style={[styles.whole, !canAttend(line.step, nowMs) && textStyles.struck]}
        >
          {clock}
        </AppText>
        <AppText {...text} variant="strong" style={styles.title}>
          {line.title}
        </AppText>
        {hasRoom && (
          <AppText
            {...text}
            variant="noteStrong"
            tone={isTroubled ? 'amber' : 'onHeroQuiet'}
            style={styles.whole}
          >
            {countdown}
          </AppText>
        )}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', top: 0, left: space.gutter, right: space.gutter },
  // Hides the rows that would show through the upper corners.
  ground: { position: 'absolute', top: 0, left: 0, right: 0, height: measure.touch / 2 },
  bar: {
    height: measure.touch,
    // Parts it from the rest of the card, which slides away beneath.
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.hero,
  },
  whole: { flexShrink: 0 },
  title: { flex: 1 },
});
