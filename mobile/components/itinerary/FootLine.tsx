import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/components/core';
import { measure, space, usePalette, useTextScale } from '@/theme';
import { DottedParts } from './DottedParts';

/** With less room than this beside the label, the words go under it. */
const LEAST_WORDS_WIDTH = 140;

interface Props {
  label: string;
  title: string[];
  detail?: string[];
  /** It carries the card's own time. */
  isLarge?: boolean;
  /** The detail says what is broken. */
  isTrouble?: boolean;
  testID?: string;
  onPress(): void;
}

/** A line at the foot of the Next up card. */
export function FootLine({
  label,
  title,
  detail = [],
  isLarge = false,
  isTrouble = false,
  ...press
}: Props): ReactElement {
  const palette = usePalette();
  const textScale = useTextScale();
  return (
    <Tappable {...press} style={[styles.line, { borderColor: palette.heroRule }]}>
      <AppText variant="label" tone="onHeroQuiet" style={{ minWidth: 58 * textScale }}>
        {label}
      </AppText>
      <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * textScale }]}>
        <DottedParts variant={isLarge ? 'strong' : 'noteStrong'} tone="onHero" parts={title} />
        {detail.length > 0 && (
          <DottedParts variant="note" tone={isTrouble ? 'amber' : 'onHeroQuiet'} parts={detail} />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: measure.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
