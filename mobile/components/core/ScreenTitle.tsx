import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PINNED_TEXT_SCALE, atTextScale, typefaces } from '@/theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  label?: string;
  /** The smaller size, for a bar that stays on screen. */
  compact?: boolean;
}

/** A screen's title, with its last word in the serif italic and the small label over it. */
export function ScreenTitle({ title, label, compact = false }: Props): ReactElement {
  const lastWordAt = title.trimEnd().lastIndexOf(' ') + 1;
  return (
    <View style={styles.titles}>
      {label ? (
        <AppText variant="label" numberOfLines={compact ? 1 : 2} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {label}
        </AppText>
      ) : null}
      <AppText
        variant={compact ? 'section' : 'title'}
        heading={1}
        numberOfLines={compact ? 2 : undefined}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      >
        {title.slice(0, lastWordAt)}
        <Text style={atTextScale([styles.serif, compact && styles.compactSerif], PINNED_TEXT_SCALE)}>
          {title.slice(lastWordAt)}
        </Text>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
  serif: { fontFamily: typefaces.serif, fontSize: 33, letterSpacing: -0.3 },
  compactSerif: { fontSize: 24, letterSpacing: -0.1 },
});
