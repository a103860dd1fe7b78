import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { DELETED_WORDS } from '@/lib/chat/messageWords';
import { space, usePalette } from '@/theme';

interface Props {
  heading: string;
  /** Empty for a message that has been deleted. */
  text: string;
  onInk?: boolean;
}

export function QuotedText({ heading, text, onInk = false }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.quote, { borderColor: palette.edge }]}>
      <AppText variant="noteStrong" tone={onInk ? 'onInk' : 'ink'}>
        {heading}
      </AppText>
      <AppText variant="note" tone={onInk ? 'rule' : 'quiet'} numberOfLines={2}>
        {text || DELETED_WORDS}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flexShrink: 1, borderLeftWidth: 2, paddingLeft: space.sm, marginVertical: 2 },
});
